import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { renameEntity, type RenamePayload } from '@editing/rename';
import { findEntity } from '@model/entities';
import type { EntityRef } from '@model/worldMap';
import { commitChange, getLatestMap, useOpenMap } from '@store/mapStore';

import { showChangeToast } from './changeToasts';
import { RenameForm } from './rename/RenameForm';

interface RenameSheetProps {
  /** The sheet is open while this is a named entity of the open map. */
  entity: EntityRef | undefined;
  onClose: () => void;
  onHeightChange?: (height: number) => void;
}

/** Renames an entity of the open map and saves the change at once. */
export function RenameSheet({ entity, ...sheetProps }: RenameSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { project, map } = useOpenMap();
  if (!entity || entity.kind === 'deposit' || !findEntity(map, entity)) return null;

  async function saveName(payload: RenamePayload): Promise<void> {
    const latestMap = await getLatestMap(project.id);
    await commitChange(project.id, renameEntity(latestMap, payload), 'rename');
    showChangeToast(project.id, t('editing.rename.saved', { name: payload.name }));
  }

  return (
    <RenameForm
      key={`${entity.kind}-${entity.id}`}
      map={map}
      entity={{ kind: entity.kind, id: entity.id }}
      onSubmit={saveName}
      {...sheetProps}
    />
  );
}
