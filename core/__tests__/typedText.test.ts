import fc from 'fast-check';
import { displayName } from '../src/contracts/me';
import { INVITE_ALPHABET, inviteCodeIn, inviteCodeLabel } from '../src/rules/inviteCode';

test.each([
  ['  Ada \u00a0 Lovelace\n', 'Ada Lovelace'],
  ['Zoe\u0308', 'Zoë'],
  ['\ufeffNoor', 'Noor'],
  ['🚶'.repeat(30), '🚶'.repeat(30)],
  ['<b>Ben</b>', '<b>Ben</b>'],
])('the name %j is kept as %j', (typed, kept) => {
  expect(displayName.parse(typed)).toBe(kept);
});

test.each([
  [' A ', /at least 2/],
  ['🚶', /at least 2/],
  ['a'.repeat(31), /at most 30/],
  ['Ada\u0000', /control/],
  ['Ada\u202eadA', /control/],
  ['Ada\ud800', /control/],
  ['\u3164\u3164', /can be seen/],
  ['\u200d\u200d', /can be seen/],
])('the name %j is refused', (typed, cause) => {
  expect(displayName.safeParse(typed).error.issues[0].message).toMatch(cause);
});

test('real names that hold a rude word are accepted', () => {
  const names = [
    'Dick Van Dyke',
    'Fanny',
    'Scunthorpe Strollers',
    'Fagan',
    'Fagundes',
    'Kike',
    'Kikelomo',
    'Nigel',
    'Nigar',
    'Nigeria Walks',
    'Phuc',
    'Phúc Nguyễn',
    'Fukuda',
    'Pok Fu Lam',
    'Cockburn',
    'Chinkwe',
    'Hoare',
    'Ho',
    'Assisi',
    'Coon',
    'Tranmere',
    'Cuntz',
    'Gaylord',
    'Negeri Sembilan',
    '李明',
  ];
  expect(names.filter(name => !displayName.safeParse(name).success)).toEqual([]);
});

test('slurs are refused, also in disguise', () => {
  const names = [
    'retard',
    'Big RETARDS',
    'r3tard',
    'r e t a r d',
    'rétard',
    'faggot',
    'f4ggot99',
    'whore',
    'FuckYou',
    'fucking walkers',
    'n1gger',
    'niggers',
    'cunt',
    'tranny',
  ];
  expect(names.filter(name => displayName.safeParse(name).success)).toEqual([]);
});

test('a kept name is unchanged by being kept again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), typed => {
      const { data } = displayName.safeParse(typed);
      fc.pre(data !== undefined);
      expect(displayName.parse(data)).toBe(data);
    }),
    { seed: 1 },
  );
});

test('an invite code is found however it is typed or pasted', () => {
  const forms = [
    code => code.toLowerCase(),
    inviteCodeLabel,
    code => `\u00a0${code.slice(0, 4)} – ${code.slice(4)}\r\n`,
    code => code.replaceAll('0', 'o').replaceAll('1', 'l'),
    code => [...code].map(letter => String.fromCodePoint(letter.codePointAt(0) + 0xfee0)).join(''),
    code => `Walk with me on Amblekin. https://walk.example/i/${code}?fbclid=9.`,
    code => `<walk.example/i/${code}/>`,
  ];
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...INVITE_ALPHABET), minLength: 8, maxLength: 8 }),
      code => {
        for (const form of forms) expect(inviteCodeIn(form(code))).toBe(code);
        expect(inviteCodeIn(code.slice(1))).toBeNull();
      },
    ),
    { seed: 1 },
  );
});
