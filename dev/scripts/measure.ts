// Runs each walk file in a folder through the recorder's distance rule, and prints the metres.
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { replay } from '../replay';
import { SECOND_MS } from '@amblekin/core/rules/days';

const FORMAT =
  '{"segments": [[[seconds, lat, lon, accuracy in metres or null, steps so far or null], ...], ...]}';

const row = z
  .tuple([z.number(), z.number(), z.number(), z.number().nullable(), z.number().nullable()])
  .transform(([seconds, lat, lon, accuracyM, steps]) => ({
    t: seconds * SECOND_MS,
    fix: { lat, lon, accuracyM },
    steps,
  }));
const walkFile = z.object({ segments: z.array(z.array(row)) });

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

function orRefuse<T>(path: string, read: () => T): T {
  try {
    return read();
  } catch (error) {
    return refuse(`Cannot read ${path}: ${(error as Error).message}`);
  }
}

/** A file's step count runs on through its pauses, and the recorder's does not. */
function withoutPausedSteps(segments: z.output<typeof row>[][]) {
  let walked = 0;
  return segments.map(rows => {
    const counts = rows.flatMap(({ steps }) => steps ?? []);
    const skipped = (counts[0] ?? walked) - walked;
    walked = (counts.at(-1) ?? walked) - skipped;
    return rows.map(({ steps, ...rest }) => ({
      ...rest,
      steps: steps === null ? null : steps - skipped,
    }));
  });
}

function measure(path: string): number {
  const parsed = walkFile.safeParse(
    orRefuse(path, (): unknown => JSON.parse(readFileSync(path, 'utf8'))),
  );
  if (!parsed.success) {
    const [fault] = parsed.error.issues;
    const place = fault?.path.join('.') || 'the top';
    refuse(`${path} is not a walk. At ${place}: ${fault?.message}.\nA walk is ${FORMAT}`);
  }
  return Number(replay(withoutPausedSteps(parsed.data.segments)).metres.toFixed(1));
}

const [given] = process.argv.slice(2);
if (!given) refuse('Name a folder of walk files: npm run -s measure -- DIR');
// npm runs scripts in the project's root, and says in INIT_CWD where it was called.
const folder = resolve(process.env.INIT_CWD ?? '', given);
const names = orRefuse(folder, () => readdirSync(folder)).filter(name => /\.json$/i.test(name));
if (names.length === 0) refuse(`${folder} holds no .json file.`);
console.log(
  JSON.stringify(Object.fromEntries(names.map(name => [name, measure(join(folder, name))]))),
);
