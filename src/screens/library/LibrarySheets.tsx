import type { ReactElement } from 'react';

import type { MapProject } from '@model/project';
import type { UnreadableProject } from '@storage/types';
import type { BackupSelection } from '@store/backupStore';

import { BackupSheet } from './BackupSheet';
import { FailedMapSheet } from './FailedMapSheet';
import { LibraryOptionsSheet } from './LibraryOptionsSheet';
import type { LibraryEntry } from './libraryQueries';
import { MapActionsSheet } from './MapActionsSheet';
import { RenameMapSheet } from './RenameMapSheet';
import { UnreadableMapSheet } from './UnreadableMapSheet';

export type LibrarySheet =
  | { kind: 'options' }
  | { kind: 'actions'; entry: LibraryEntry }
  | { kind: 'rename' | 'failed'; project: MapProject }
  | { kind: 'unreadable'; project: UnreadableProject }
  | { kind: 'backup'; selection: BackupSelection };

interface LibrarySheetsProps {
  sheet: LibrarySheet;
  /** Opens another sheet, or closes this one. */
  onChange: (sheet: LibrarySheet | undefined) => void;
}

export function LibrarySheets({ sheet, onChange }: LibrarySheetsProps): ReactElement {
  const onClose = (): void => onChange(undefined);
  const onBackUp = (selection: BackupSelection): void => onChange({ kind: 'backup', selection });
  switch (sheet.kind) {
    case 'options':
      return <LibraryOptionsSheet onBackUp={onBackUp} onClose={onClose} />;
    case 'actions':
      return (
        <MapActionsSheet
          entry={sheet.entry}
          onRename={() => onChange({ kind: 'rename', project: sheet.entry.project })}
          onBackUp={onBackUp}
          onClose={onClose}
        />
      );
    case 'rename':
      return <RenameMapSheet project={sheet.project} onClose={onClose} />;
    case 'failed':
      return <FailedMapSheet project={sheet.project} onClose={onClose} />;
    case 'unreadable':
      return <UnreadableMapSheet project={sheet.project} onClose={onClose} />;
    case 'backup':
      return <BackupSheet selection={sheet.selection} onClose={onClose} />;
  }
}
