import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import InBatches from '../support/InBatches';

let rootDir;

beforeEach(() => void (rootDir = mkdtempSync(path.join(tmpdir(), 'plumlet-batches-'))));
afterEach(() => rmSync(rootDir, { recursive: true }));

function aTest(name, source = '') {
  const file = path.join(rootDir, name);
  writeFileSync(file, source);
  const config = { rootDir, displayName: { name: 'example' } };
  return { path: file, context: { config, hasteFS: { getSize: () => source.length } } };
}

const filesIn = (batch) => JSON.parse(/\[.*\]/.exec(readFileSync(batch.path, 'utf8'))[0]);

it('puts every test file into exactly one batch', () => {
  const names = Array.from({ length: 101 }, (_, index) => `${index}.test.ts`);

  const batches = new InBatches().sort(names.map((name) => aTest(name)));

  expect(batches.flatMap(filesIn).sort()).toEqual(names.sort());
});

it.each([
  ['mocks a module', "jest.mock('expo-audio');"],
  ['spies outside a test', "const warn = jest.spyOn(console, 'warn');"],
])('runs a file alone when it %s', (_what, source) => {
  const test = aTest('alone.test.ts', source);

  expect(new InBatches().sort([test])).toEqual([test]);
});
