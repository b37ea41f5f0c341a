import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { filesUnder, IOS, matchesIn, phone, read } from './xcodeProject';

const subjects = matchesIn(filesUnder('mobile/specs').join(), /NativeAmblekin(\w+)\.ts/g);
const output = mkdtempSync(join(tmpdir(), 'amblekin-codegen-'));
const generated = name => read(filesUnder(output).find(path => path.endsWith(`/${name}`)));

const NOT_FOR_JAVASCRIPT = ['(void)initialize', '(void)invalidate', '(void)resetTimeZone'];

const methodsIn = code =>
  matchesIn(code, /^- (\([^;{]+)/gm).map(text => text.replace(/\s+/g, ' ').trim());
/** `readWalk:owner walkId:walkId` is `readWalk:walkId:`. */
const selectorOf = call => call.match(/\w+:/g)?.join('') ?? call.trim();
const nameOf = selector => selector.split(':')[0];

beforeAll(() => {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  const log = execFileSync('node', [script, '-p', 'mobile', '-t', 'ios', '-o', output], {
    encoding: 'utf8',
  });
  // It reports some failures without failing.
  expect(log).not.toMatch(/error:/i);
});
afterAll(() => rmSync(output, { recursive: true }));

describe.each(subjects)('the %s module', subject => {
  const name = `Amblekin${subject}`;
  const shimPath = `${IOS}/Amblekin/Modules/${name}Module.mm`;
  const swiftPath = `${IOS}/Amblekin/Services/${subject}Service.swift`;
  const specMethods = () =>
    methodsIn(
      new RegExp(`@protocol Native${name}Spec [^@]+`).exec(generated('AmblekinSpecs.h'))[0],
    );

  test('is found under the name that JavaScript asks for', () => {
    expect(read(`mobile/specs/Native${name}.ts`)).toContain(`getEnforcing<Spec>('${name}')`);
    expect(generated('RCTModuleProviders.mm')).toContain(`@"${name}": @"${name}Module"`);
    expect(read(shimPath)).toContain(
      `@interface ${name}Module : Native${name}SpecBase <Native${name}Spec`,
    );
    expect(read(shimPath)).toContain(`AMBLEKIN_MODULE(${name})`);
    expect(phone.sources).toEqual(expect.arrayContaining([shimPath, swiftPath]));
  });

  test('has each generated method and event in its shim', () => {
    const inShim = methodsIn(read(shimPath)).filter(method => !NOT_FOR_JAVASCRIPT.includes(method));
    expect(inShim.sort()).toEqual(specMethods().sort());

    const base = new RegExp(`@interface Native${name}SpecBase [^]+?@end`).exec(
      generated('AmblekinSpecs.h'),
    )[0];
    const events = code => matchesIn(code, /(emitOn\w+):/g).sort();
    expect(events(read(shimPath))).toEqual(events(base));
  });

  test('passes each method to Swift, by a selector that Swift exports', () => {
    const withoutBlocks = read(shimPath).replace(/\^\([^)]*\) \{[^]*?\];\s*\}/g, 'block');
    const calls = matchesIn(
      withoutBlocks,
      new RegExp(`\\[${subject}Service\\.shared([^\\]]+)\\]`, 'g'),
    ).map(selectorOf);
    const exported = matchesIn(read(swiftPath), /@objc\(([\w:]+)\)\s+public func/g);
    expect(new Set(calls)).toEqual(new Set(exported));
    for (const method of specMethods())
      expect(calls.map(nameOf)).toContain(/\)(\w+)/.exec(method)[1]);
  });
});
