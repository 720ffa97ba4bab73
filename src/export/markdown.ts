/** Characters that start inline syntax in CommonMark or in its usual extensions, autolinks included. */
const INLINE_SYNTAX = /[\\`*_[\]<>#|~&$^%=@]|:(?=\S)|\.(?=\w)/g;
/** The marker of a list item or of a heading's underline, after any digits. */
const BLOCK_SYNTAX = /^(\d*)([-+.)])/;

/** Escapes one line of the user's text, so that a Markdown reader shows it as typed. */
export function escapeMarkdown(line: string): string {
  return line.trim().replace(INLINE_SYNTAX, '\\$&').replace(BLOCK_SYNTAX, '$1\\$2');
}

/** A block quote of the user's text that keeps its line breaks. */
export function formatQuote(text: string, indent = ''): string {
  return text
    .trim()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => `${indent}> ${escapeMarkdown(line)}`)
    .join('  \n');
}
