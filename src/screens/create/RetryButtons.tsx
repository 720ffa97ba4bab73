import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import type { MapProject, MapSize } from '@model/project';

import { getSuggestedSize } from './generationFailure';

interface RetryButtonsProps {
  project: MapProject;
  onRetry: (size?: MapSize) => void;
}

/** Retry for a failed map, and a smaller size if memory may have been the cause. */
export function RetryButtons({ project, onRetry }: RetryButtonsProps): ReactElement {
  const { t } = useTranslation();
  const size = getSuggestedSize(project);
  return (
    <>
      {size && (
        <Button
          icon="contract"
          label={t('create.failure.retrySmaller', { size: t(`common.sizes.${size}`) })}
          onPress={() => onRetry(size)}
        />
      )}
      <Button
        testID="retry"
        variant={size ? 'secondary' : 'primary'}
        icon="refresh"
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </>
  );
}
