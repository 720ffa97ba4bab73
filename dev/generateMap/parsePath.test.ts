import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { parsePath } from './parsePath';

test('a relative path starts where npm was called', () => {
  jest.replaceProperty(process, 'env', { INIT_CWD: resolve('my maps') });
  expect(parsePath('out')).toBe(resolve('my maps', 'out'));
});

test('a leading tilde is the home directory', () => {
  expect(parsePath('~/maps')).toBe(join(homedir(), 'maps'));
});

test('an empty path is refused', () => {
  expect(() => parsePath('')).toThrow('Expected a path');
});
