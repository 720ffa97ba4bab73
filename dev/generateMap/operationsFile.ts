import { readFileSync } from 'node:fs';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import type { EditOperation } from '@editing/operations';
import { editOperationSchema } from '@editing/operationSchema';

const REPLACEMENT_CHARACTER = '\ufffd';

export function readOperationsFile(path: string): EditOperation[] {
  try {
    // The WHATWG decode algorithm: UTF-8, unless a byte order mark names another encoding.
    const text = legacyHookDecode(readFileSync(path));
    if (text.includes(REPLACEMENT_CHARACTER)) throw new Error('the text is not valid UTF-8');
    return z.array(editOperationSchema).parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`--operations-file ${path}: ${cause}`);
  }
}
