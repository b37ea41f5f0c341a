// Parses every Swift file, and builds and tests the package that needs no Apple framework.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

function swift(...args: string[]) {
  const { error, status } = spawnSync('swift', args, { stdio: 'inherit' });
  if (error) console.error(`These checks need Swift 5.9 or later on PATH: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

const sources = ['mobile/ios/Amblekin', 'watch'].flatMap(root =>
  readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.swift') && !path.includes('.build/'))
    .map(path => join(root, path)),
);

swift('-frontend', '-parse', ...sources);
console.log(`Parsed ${sources.length} Swift files.`);
swift('test', '--disable-swift-testing', '--package-path', 'watch/AmblekinKit');
