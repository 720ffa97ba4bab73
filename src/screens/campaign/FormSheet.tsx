import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import { Sheet } from '@components/Sheet';
import type { SheetPanelProps } from '@components/SheetPanel';
import { requestConfirmation } from '@store/dialogStore';

interface FormSheetProps extends Pick<
  SheetPanelProps,
  'title' | 'subtitle' | 'hasBackdrop' | 'onClose' | 'children'
> {
  submitLabel: string;
  canSubmit: boolean;
  isBusy: boolean;
  /** Makes closing the sheet ask before it discards what the user typed. */
  hasTypedText?: boolean;
  onSubmit: () => void;
}

/** A sheet with Cancel and one main action. */
export function FormSheet({
  submitLabel,
  canSubmit,
  isBusy,
  hasTypedText,
  onSubmit,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();

  async function handleDismiss(): Promise<void> {
    const canClose =
      !hasTypedText ||
      (await requestConfirmation({
        title: t('campaign.discard.title'),
        message: t('campaign.discard.message'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      isOpen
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
            testID="form-submit"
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
