import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import { Notice } from '@components/Notice';
import { ProgressBar } from '@components/ProgressBar';
import { Text } from '@components/Text';
import { useFormatters } from '@hooks/useFormatters';
import { getErrorMessage } from '@i18n/errorMessage';
import { getErrorCode } from '@model/errors';

import type { Destination, ExportTask } from './useExportTask';

interface ExportFooterProps {
  task: ExportTask;
  isDisabled: boolean;
  onExport: (destination: Destination) => void;
  /** Offered after a failure, when there is a smaller image to try. */
  onReduceScale?: () => void;
}

function ExportProgress({
  progress,
  onCancel,
}: {
  progress: number;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Text variant="label">{`${t('exporting.preparing')} · ${formatPercent(progress)}`}</Text>
      <ProgressBar fraction={progress} label={t('exporting.preparing')} />
      <Button
        testID="export-cancel"
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}

/** Share and Save to Files, or the progress of the running export, or why it failed. */
export function ExportFooter({
  task,
  isDisabled,
  onExport,
  onReduceScale,
}: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { progress, error } = task;

  if (progress !== undefined)
    return <ExportProgress progress={progress} onCancel={task.cancelExport} />;

  const isOutOfMemory = getErrorCode(error) === 'outOfMemory';
  return (
    <>
      {error !== undefined && (
        <Notice
          icon="alert-circle"
          tone="danger"
          message={isOutOfMemory ? t('exporting.outOfMemory') : getErrorMessage(error)}
        >
          {onReduceScale && (
            <Button
              variant="secondary"
              label={t('exporting.png.useSmaller')}
              onPress={onReduceScale}
            />
          )}
        </Notice>
      )}
      <ButtonRow>
        <Button
          testID="export-save"
          variant="secondary"
          label={t('common.saveToFiles')}
          isDisabled={isDisabled}
          onPress={() => onExport('saveToFiles')}
        />
        <Button
          testID="export-share"
          icon="share-outline"
          label={t('common.share')}
          isDisabled={isDisabled}
          onPress={() => onExport('share')}
        />
      </ButtonRow>
    </>
  );
}
