import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function measure(files) {
  const folder = mkdtempSync(join(tmpdir(), 'amblekin-walks-'));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  const result = spawnSync('npm', ['run', '-s', 'measure', '--', folder], { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return result;
}

test('it prints the metres of each walk, leaving out what was done in a pause', () => {
  const hundredMetres = (fromS, lat, steps) =>
    Array.from({ length: 91 }, (_, s) => [
      fromS + s,
      lat + s / 100_000,
      8,
      null,
      steps + Math.round(1.5 * s),
    ]);
  const { stdout } = measure({
    'paused.json': JSON.stringify({
      segments: [hundredMetres(0, 50, 0), hundredMetres(900, 50.01, 1500)],
    }),
    'empty.json': '{"segments": []}',
    'notes.txt': 'Not a walk',
  });
  expect(JSON.parse(stdout)).toEqual({ 'paused.json': expect.closeTo(200, -1), 'empty.json': 0 });
});

test.each([
  ['{"segments": [[', /Cannot read .*bad\.json/],
  ['{"segments": [[[0, "north", 8, 5, 0]]]}', /bad\.json is not a walk\. At segments\.0\.0\.1/],
])('it names the file and the fault in %s', (text, message) => {
  expect(measure({ 'bad.json': text })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
