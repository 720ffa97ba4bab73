import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/IconButton';

/** Restores the automatic result of a detection step. */
export function ResetButton(props: { isDisabled: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      testID="detection-reset"
      variant="floating"
      icon="color-wand-outline"
      label={t('input.detection.reset')}
      {...props}
    />
  );
}
