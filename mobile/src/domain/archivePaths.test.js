import fc from 'fast-check';

import { createPathAllocator, toSafeName } from './archivePaths';

it.each([
  ['Jörg Weiß', 'Jörg Weiß'],
  ['Jo\u0308rg', 'Jörg'],
  ['Befund 1/2', 'Befund 1-2'],
  ['../../etc', '-..-etc'],
  ['C:\\Users', 'C--Users'],
  ['..', '_'],
  ['.hidden', 'hidden'],
  ['Dr. med. ', 'Dr. med'],
  ['CON', '_CON'],
  ['nul.txt', '_nul.txt'],
  ['Conny', 'Conny'],
  ['two\nlines', 'two lines'],
  ['a\u202efdp.exe', 'a fdp.exe'],
  ['😀'.repeat(70), '😀'.repeat(60)],
])('turns %j into the name %j', (text, expected) => {
  expect(toSafeName(text)).toBe(expected);
});

it('numbers names that differ only in case', () => {
  const allocatePath = createPathAllocator();

  const paths = ['Mila', 'MILA', 'Mila (2)'].map((name) =>
    allocatePath({ name, extension: 'pdf' }),
  );

  expect(paths).toEqual(['Mila.pdf', 'MILA (2).pdf', 'Mila (2) (2).pdf']);
});

it('gives any texts distinct names that every file system can create', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 90, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'aA./\\ :'), maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(texts), (names) => {
      const allocatePath = createPathAllocator();

      const paths = names.map((name) => allocatePath({ name, extension: 'pdf' }));

      expect(new Set(paths.map((path) => path.toLowerCase())).size).toBe(names.length);
      for (const path of paths) {
        expect(path).toMatch(/^[^. ][^/\\:*?"<>|]*\.pdf$/);
        expect(Buffer.byteLength(path)).toBeLessThanOrEqual(255);
      }
    }),
    { seed: 1 },
  );
});
