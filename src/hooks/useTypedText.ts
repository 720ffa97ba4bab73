import { last } from 'es-toolkit';
import { useState } from 'react';

/**
 * The text that a controlled input shows, and a function that records each edit.
 *
 * Props cross a sheet's portal late. Showing a `value` that only repeats an earlier edit would
 * drop keystrokes and break Korean and Japanese composition, so the newest edit takes precedence.
 */
export function useTypedText(
  value: string | undefined,
): [text: string | undefined, recordEdit: (text: string) => void] {
  const [pendingEdits, setPendingEdits] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    const editIndex = pendingEdits.indexOf(value ?? '');
    setPreviousValue(value);
    setPendingEdits(editIndex < 0 ? [] : pendingEdits.slice(editIndex + 1));
  }
  return [last(pendingEdits) ?? value, (text) => setPendingEdits((edits) => [...edits, text])];
}
