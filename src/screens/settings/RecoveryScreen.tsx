import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { cancelGeneration } from '@store/generationStore';

/** Replaces the whole app after a render error. Restarting mounts the navigation afresh. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  function restartApp(): void {
    cancelGeneration();
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState
        icon="construct"
        tone="warning"
        title={t('settings.recovery.title')}
        message={t('settings.recovery.message')}
      >
        <Button testID="restart-app" label={t('settings.recovery.restart')} onPress={restartApp} />
      </EmptyState>
    </Screen>
  );
}
