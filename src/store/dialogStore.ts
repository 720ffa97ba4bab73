import { noop } from 'es-toolkit';
import { create } from 'zustand';

interface DialogText {
  title: string;
  message: string;
}

interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface Dialog extends DialogText {
  choices: DialogChoice<unknown>[];
  onAnswer: (choiceIndex?: number) => void;
}

export const useDialogStore = create<{ dialog?: Dialog }>(() => ({}));

/** Closes the open dialog with a choice, or as cancelled if `choiceIndex` is omitted. */
export function answerDialog(choiceIndex?: number): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: undefined });
  dialog?.onAnswer(choiceIndex);
}

function openDialog(dialog: Dialog): void {
  answerDialog();
  useDialogStore.setState({ dialog });
}

/** Shows `choices` and Cancel. Resolves with the chosen value, or undefined on Cancel. */
export function requestChoice<const Value>(
  options: DialogText & { choices: DialogChoice<Value>[] },
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    openDialog({
      ...options,
      onAnswer: (index) => resolve(index === undefined ? undefined : options.choices[index].value),
    });
  });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'danger' : 'primary';
  const answer = await requestChoice({
    ...text,
    choices: [{ value: true, label: confirmLabel, variant }],
  });
  return answer ?? false;
}

/** Shows a message that stays until the user taps OK. */
export function showMessage(text: DialogText): void {
  openDialog({ ...text, choices: [], onAnswer: noop });
}
