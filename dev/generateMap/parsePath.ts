import { homedir } from 'node:os';
import { resolve } from 'node:path';

import { InvalidArgumentError } from 'commander';

/**
 * The absolute path that the user means. npm runs a script in the project's root and not where it
 * was called, and a shell does not expand the tilde in `--option=~/path`.
 */
export function parsePath(text: string): string {
  if (text === '') throw new InvalidArgumentError('Expected a path.');
  return resolve(process.env.INIT_CWD ?? '', text.replace(/^~(?=$|[/\\])/, homedir));
}
