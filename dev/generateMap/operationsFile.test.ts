import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readOperationsFile } from './operationsFile';

const RENAME = { type: 'rename', payload: { unitLevel: 'country', unitId: 0, name: 'Café' } };
const TEXT = JSON.stringify([RENAME], null, 2);
const directory = mkdtempSync(join(tmpdir(), 'landfold-'));

afterAll(() => rmSync(directory, { recursive: true }));

function readContent(content) {
  const path = join(directory, 'my edits.json');
  writeFileSync(path, content);
  return readOperationsFile(path);
}

test.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['Windows line endings', TEXT.replaceAll('\n', '\r\n')],
  ["PowerShell's UTF-16", Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
])('a file with %s reads like a plain one', (_description, content) => {
  expect(readContent(content)).toEqual([RENAME]);
});

test.each([
  ['Latin-1 text', Buffer.from(TEXT, 'latin1'), 'not valid UTF-8'],
  ['one operation without an array', JSON.stringify(RENAME), 'expected array'],
  ['a misspelled key', TEXT.replace('"unitId"', '"colour": "#ff0000", "unitId"'), '"colour"'],
])('%s is refused with its cause', (_description, content, expectedCause) => {
  expect(() => readContent(content)).toThrow(expectedCause);
});
