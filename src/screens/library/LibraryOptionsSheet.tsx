import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@components/ChoiceRow';
import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import { Sheet } from '@components/Sheet';
import { importBackup, type BackupSelection } from '@store/backupStore';
import { LIBRARY_SORTS, updateSettings, useSettingsStore } from '@store/settingsStore';

import { BackupRows } from './BackupRows';

interface LibraryOptionsSheetProps {
  onBackUp: (selection: BackupSelection) => void;
  onClose: () => void;
}

export function LibraryOptionsSheet({ onBackUp, onClose }: LibraryOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const currentSort = useSettingsStore((state) => state.librarySort);

  function handleImport(): void {
    onClose();
    void importBackup();
  }

  return (
    <Sheet title={t('library.options')} onClose={onClose}>
      <Section title={t('library.sort.title')}>
        <RowGroup>
          {LIBRARY_SORTS.map((librarySort) => (
            <ChoiceRow
              key={librarySort}
              role="radio"
              title={t(`library.sort.${librarySort}`)}
              isChecked={librarySort === currentSort}
              onPress={() => {
                updateSettings({ librarySort });
                onClose();
              }}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('library.backup.title')}>
        <BackupRows onBackUp={onBackUp} onImport={handleImport} />
      </Section>
    </Sheet>
  );
}
