import { sum } from 'es-toolkit';

import type { FontFace, MeasureText } from './types';

/** One line of text, cut into the pieces that may be spaced and rotated separately. */
export interface TextLine {
  face: FontFace;
  pieces: string[];
  /** Advance of each piece, in ems. */
  advances: number[];
  /** Width without tracking, in ems. */
  width: number;
  isEastAsian: boolean;
}

/**
 * Latin, Greek, Cyrillic, punctuation, kana, Han and Hangul. Other scripts, combining marks and
 * emoji are shaped in context, so text that holds any of them stays in one piece.
 */
const SEPARABLE_TEXT =
  /^[ -\u02ff\u0370-\u0482\u1e00-\u1eff\u2010-\u2027\u3001-\u3029\u3041-\u3096\u30a0-\u30ff\u4e00-\u9fff\uac00-\ud7a3]*$/;

/** How many characters an abbreviation keeps, and what stands for the rest. */
const ABBREVIATIONS = {
  alphabetic: { lengths: [5, 3, 1], mark: '.' },
  eastAsian: { lengths: [2, 1], mark: '…' },
};

export function hasEastAsianScript(text: string): boolean {
  return /[\u3041-\ud7a3]/.test(text);
}

export function createTextLine(text: string, face: FontFace, measureText: MeasureText): TextLine {
  const pieces = SEPARABLE_TEXT.test(text) ? text.split('') : [text];
  const advances = pieces.map((piece) => measureText(piece, face));
  return { face, pieces, advances, width: sum(advances), isEastAsian: hasEastAsianScript(text) };
}

/** Width in ems when `tracking` ems separate the pieces. */
export function getTrackedWidth(line: TextLine, tracking: number): number {
  return line.width + tracking * (line.pieces.length - 1);
}

/** The tracking that makes the line `width` ems wide. */
export function getTrackingForWidth(line: TextLine, width: number): number {
  return (width - line.width) / Math.max(1, line.pieces.length - 1);
}

/** The space nearest to the middle of `text`, else the middle itself if `text` is separable. */
function findBreakIndex(text: string): number | undefined {
  const middleIndex = Math.floor(text.length / 2);
  for (let distance = 0; distance <= middleIndex; distance++) {
    if (text[middleIndex - distance] === ' ') return middleIndex - distance;
    if (text[middleIndex + distance] === ' ') return middleIndex + distance;
  }
  return middleIndex > 0 && SEPARABLE_TEXT.test(text) ? middleIndex : undefined;
}

/** Two lines of similar length, or `text` alone when it cannot be broken. */
export function halveText(text: string): string[] {
  const breakIndex = findBreakIndex(text);
  if (breakIndex === undefined) return [text];
  return [text.slice(0, breakIndex), text.slice(breakIndex).trim()];
}

/** Shorter forms of a name, longest first. Text that is shaped in context has none. */
export function listAbbreviations(text: string): string[] {
  if (!SEPARABLE_TEXT.test(text)) return [];
  const { lengths, mark } = ABBREVIATIONS[hasEastAsianScript(text) ? 'eastAsian' : 'alphabetic'];
  return lengths
    .filter((length) => length < text.length - 1)
    .map((length) => text.slice(0, length).trim() + mark);
}

/** Halves `text` until each line that can be broken is at most `maxWidth` ems wide. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureLine: (line: string) => number,
): string[] {
  if (measureLine(text) <= maxWidth) return [text];
  const halves = halveText(text);
  if (halves.length === 1) return halves;
  return halves.flatMap((half) => wrapText(half, maxWidth, measureLine));
}
