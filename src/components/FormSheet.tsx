import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@store/dialogStore';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import type { SheetPanelProps } from './SheetPanel';

interface FormSheetProps extends Omit<SheetPanelProps, 'footer'> {
  submitLabel: string;
  submitTestID?: string;
  canSubmit: boolean;
  isBusy: boolean;
  /** Makes every way of closing the sheet ask before it discards the input. */
  hasUnsavedInput?: boolean;
  onSubmit: () => void;
}

/** A sheet with Cancel and one main action. */
export function FormSheet({
  submitLabel,
  submitTestID = 'form-submit',
  canSubmit,
  isBusy,
  hasUnsavedInput,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.unsavedTitle'),
      message: t('common.unsavedMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
  }

  async function handleDismiss(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={handleDismiss}
      footer={
        <ButtonRow>
          <Button
            testID="form-cancel"
            variant="secondary"
            label={t('common.cancel')}
            onPress={handleDismiss}
          />
          <Button
            testID={submitTestID}
            label={submitLabel}
            isBusy={isBusy}
            isDisabled={!canSubmit}
            onPress={onSubmit}
          />
        </ButtonRow>
      }
    />
  );
}
