import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import { IconButton } from '@components/IconButton';
import { createThemedStyles } from '@hooks/useTheme';
import type { RootScreenProps } from '@navigation/types';
import { addPendingEdit, undoPendingEdit } from '@store/editSessionStore';
import { useOpenMap } from '@store/mapStore';

import { EditorMessage } from './regions/EditorMessage';
import { FloatingNote } from './regions/FloatingNote';
import { LevelBar } from './regions/LevelBar';
import { RegionsCanvas } from './regions/RegionsCanvas';
import { RegionsOverlay, useRegionsArea } from './regions/RegionsOverlay';
import { ToolHint } from './regions/ToolHint';
import { ToolPanel } from './regions/ToolPanel';
import { useEditSession } from './regions/useEditSession';
import { useRegionEditor } from './regions/useRegionEditor';
import { useRegionsCamera } from './regions/useRegionsCamera';
import { RenameForm } from './rename/RenameForm';

/** Edits the countries, provinces and commanderies of the open map. Only Done changes the map. */
export function EditRegionsScreen({ route }: RootScreenProps<'EditRegions'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  const openMap = useOpenMap();
  const { history, restoredCount, isSaving, confirmRevert, finishEditing } = useEditSession(
    openMap.project.id,
  );
  const map = history?.map ?? openMap.map;
  const [isRenaming, setIsRenaming] = useState(false);
  const [panelHeight, setPanelHeight] = useState<number>();
  const camera = useRegionsCamera(useRegionsArea(panelHeight), route.params.pose);
  const { toolState, feedback, ...editor } = useRegionEditor(map, camera);
  const editCount = history?.entries.length ?? 0;
  const hasEdits = editCount > 0;

  return (
    <View style={[styles.screen, (!history || isSaving) && styles.lockedScreen]}>
      <RegionsCanvas
        map={map}
        camera={camera}
        toolState={toolState}
        onTap={editor.handleTap}
        onStroke={editor.handleStroke}
      />
      <RegionsOverlay
        header={<LevelBar level={toolState.level} onChange={editor.chooseLevel} />}
        message={
          <EditorMessage
            feedback={feedback}
            tool={toolState.tool}
            editCount={editCount}
            restoredCount={restoredCount}
            onClearFeedback={editor.clearFeedback}
          />
        }
        fitButton={
          <IconButton
            testID="regions-fit"
            icon="scan-outline"
            variant="floating"
            label={t('viewer.fit')}
            onPress={camera.fitContent}
          />
        }
        hint={
          history ? (
            <ToolHint
              map={map}
              toolState={toolState}
              onRename={() => setIsRenaming(true)}
              onClearSelection={editor.clearSelection}
            />
          ) : (
            <FloatingNote
              testID="regions-loading"
              leading={<ActivityIndicator />}
              message={t('common.loading')}
            />
          )
        }
        panel={
          <ToolPanel
            onHeightChange={setPanelHeight}
            tool={toolState.tool}
            onChange={editor.chooseTool}
          >
            <ButtonRow>
              <Button
                testID="regions-undo"
                variant="secondary"
                label={t('common.undo')}
                isDisabled={!hasEdits || isSaving}
                onPress={undoPendingEdit}
              />
              <Button
                testID="regions-revert"
                variant="secondary"
                label={t('editing.regions.revert')}
                isDisabled={!hasEdits || isSaving}
                onPress={confirmRevert}
              />
              <Button
                testID="regions-done"
                label={t('common.done')}
                isBusy={isSaving}
                onPress={finishEditing}
              />
            </ButtonRow>
          </ToolPanel>
        }
      />
      {isRenaming && toolState.selectedId !== undefined && (
        <RenameForm
          map={map}
          entity={{ kind: toolState.level, id: toolState.selectedId }}
          onSubmit={(payload) => addPendingEdit({ type: 'rename', payload })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  lockedScreen: { pointerEvents: 'none' },
}));
