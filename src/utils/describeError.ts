import { escapeRegExp } from 'es-toolkit';

const REDACTION = '[removed]';
const MAX_MESSAGE_LENGTH = 500;
const MAX_STACK_FRAME_COUNT = 30;
/** A file or image address. It may contain spaces, so the match extends to the end of the line. */
const FILE_ADDRESS = /(\b(file|content|data|blob|ph):\S|\/(private|var|data|storage)\/).*/g;
/** Libraries put the value that they refused in quotes, and iOS a file's name in those of its language. */
const QUOTED_VALUE = /["“].*["”]|‘.*’|「.*」/g;

function redactMessage(message: string, privateTexts: string[]): string {
  return privateTexts
    .filter((text) => text !== '' && message.includes(text))
    .sort((first, second) => second.length - first.length)
    .reduce(
      (result, text) =>
        result.replace(
          new RegExp(`(^|[^a-z])${escapeRegExp(text)}(?![a-z])`, 'g'),
          `$1${REDACTION}`,
        ),
      message,
    )
    .replace(FILE_ADDRESS, REDACTION)
    .replace(QUOTED_VALUE, REDACTION)
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** The name, message and stack of a thrown value, without `privateTexts` or file addresses. */
export function describeError(error: unknown, privateTexts: string[]): string {
  const { name = 'Error', message = String(error), stack = '' }: Partial<Error> = Object(error);
  const stackFrames = String(stack)
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
    .slice(0, MAX_STACK_FRAME_COUNT);
  return [`${name}: ${redactMessage(String(message), privateTexts)}`, ...stackFrames].join('\n');
}
