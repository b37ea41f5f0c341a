import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { openPlaces, type Places } from '../../server/src/places';

const SOURCE = 'server/src/places';

/** Named after the code and the data versions that make it, so that a stale one is never read. */
function indexFile() {
  const code = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.ts'))
    .map(name => join(SOURCE, name));
  const hash = createHash('sha256');
  for (const file of ['server/package.json', ...code.sort()]) hash.update(readFileSync(file));
  return `.cache/places/${hash.update(process.versions.v8).digest('hex').slice(0, 16)}.bin`;
}

/** Builds the index unless it is cached. A process of its own gives the memory back afterward. */
export async function preparePlaces() {
  const file = indexFile();
  if (existsSync(file)) return;
  await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    join(SOURCE, 'prepare/main.ts'),
    file,
  ]);
}

let opened: Places | undefined;
const places = () => (opened ??= openPlaces(indexFile()));

/** Read on first use and shared by a process's servers, since most tests never ask for a place. */
export const devPlaces: Places = {
  homeAreasAt: point => places().homeAreasAt(point),
  findTowns: query => places().findTowns(query),
};
