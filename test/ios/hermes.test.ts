import { spawnSync } from 'node:child_process';

const lacking = [
  '[1].toSorted()',
  'Object.groupBy([], String)',
  'Map.groupBy([], String)',
  'Array.fromAsync([])',
  'Iterator.from([])',
  'structuredClone({})',
  'crypto.randomUUID()',
  'new TextDecoder()',
  'new FinalizationRegistry(String)',
  'new Intl.RelativeTimeFormat()',
  'new Intl.PluralRules()',
  'new Intl.Segmenter()',
  'new Intl.ListFormat()',
  "new Intl.DisplayNames('en', { type: 'region' })",
  "new Intl.NumberFormat('en', { notation: 'compact' })",
  'new Intl.NumberFormat().formatToParts(1)',
];
const present = ['[1].toReversed()', '[1].at(-1)', 'new TextEncoder()', 'new Intl.Collator()'];
const uses = [...lacking, ...present];

function barredIn(path) {
  // The rules in question need no types, and loading them would take most of a minute.
  const script = `
    import { ESLint } from 'eslint';
    import { readFileSync } from 'node:fs';
    import typescript from 'typescript-eslint';
    const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });
    const [{ messages }] = await eslint.lintText(readFileSync(0, 'utf8'), { filePath: '${path}' });
    console.log(JSON.stringify(messages));`;
  const input = uses.map(use => `void ${use};`).join('\n');
  const { stdout } = spawnSync('node', ['--input-type=module', '-e', script], { input });
  return JSON.parse(stdout)
    .filter(({ message, severity }) => severity === 2 && message.includes('Hermes'))
    .map(({ line }) => uses[line - 1]);
}

test.each(['core/src/rules/example.ts', 'mobile/src/screens/Example.tsx'])(
  'lint bars what Hermes lacks in %s',
  path => expect(barredIn(path)).toEqual(lacking),
);
