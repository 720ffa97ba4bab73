import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@components/Badge';
import { Button } from '@components/Button';
import { ProgressBar } from '@components/ProgressBar';
import { Sheet } from '@components/Sheet';
import { useFormatters } from '@hooks/useFormatters';
import { useBackupStore, type BackupTransfer } from '@store/backupStore';

/** Shows the progress of a backup or an import while one is running. */
export function TransferSheet(): ReactElement | null {
  const transfer = useBackupStore((state) => state.transfer);
  return transfer ? <TransferProgress {...transfer} /> : null;
}

function TransferProgress({ direction, fraction, cancel }: BackupTransfer): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const title = t(`library.backup.${direction}`);
  return (
    <Sheet
      isDismissible={false}
      title={title}
      subtitle={t('library.backup.keepOpen')}
      headerAccessory={<Badge label={formatPercent(fraction)} />}
      onClose={cancel}
    >
      <ProgressBar fraction={fraction} label={title} />
      <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}
