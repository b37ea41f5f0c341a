// Makes the release bundle of the production entry, checks what went into it, and compiles it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, resolve } from 'node:path';

const bundle = resolve('mobile/build/main.jsbundle');
mkdirSync('mobile/build', { recursive: true });
execFileSync(
  'npx',
  [
    'react-native',
    'bundle',
    '--platform',
    'ios',
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundle,
    '--sourcemap-output',
    `${bundle}.map`,
  ],
  { cwd: 'mobile', stdio: 'inherit' },
);

const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
const paths = sources.map(source => relative('.', source));
if (!paths.includes('mobile/App.tsx'))
  throw new Error('The source map does not list the app’s files');
const strays = paths.filter(path =>
  /^(dev|test|bench|server)\/|^(core|mobile)\/.*__tests__/.test(path),
);
if (strays.length)
  throw new Error(`The release bundle holds files that must not ship:\n${strays.join('\n')}`);

const hermesc = resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle], {
  stdio: 'inherit',
});
console.log(
  `The iOS bundle has ${paths.length} modules and ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of bytecode.`,
);
