import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  /** Further buttons, below Retry. */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t('errors.title')}
      message={message}
    >
      {onRetry && (
        <Button testID="retry" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      {children}
    </EmptyState>
  );
}
