import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@components/Button';
import { ButtonRow } from '@components/ButtonRow';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { useMapCamera } from '@components/map/useMapCamera';
import { ViewerOverlay } from '@components/map/ViewerOverlay';
import { createThemedStyles } from '@hooks/useTheme';
import type { RootScreenProps } from '@navigation/types';
import { addPendingEdit, undoPendingEdit } from '@store/editSessionStore';
import { useOpenMap } from '@store/mapStore';
import { SPACING } from '@theme/tokens';

import { FloatingNote } from './regions/FloatingNote';
import { RegionsCanvas } from './regions/RegionsCanvas';
import { RegionsHeader } from './regions/RegionsHeader';
import { ToolHint } from './regions/ToolHint';
import { ToolPanel } from './regions/ToolPanel';
import { useEditSession } from './regions/useEditSession';
import { useRegionEditor } from './regions/useRegionEditor';
import { RenameForm } from './rename/RenameForm';

const FEEDBACK_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

/** Edits the countries, provinces and commanderies of the open map. Only Done changes the map. */
export function EditRegionsScreen({ route }: RootScreenProps<'EditRegions'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const openMap = useOpenMap();
  const { history, isSaving, confirmRevert, finishEditing } = useEditSession(openMap.project.id);
  const map = history?.map ?? openMap.map;
  const { toolState, feedback, ...editor } = useRegionEditor(map);
  const [isRenaming, setIsRenaming] = useState(false);
  const camera = useMapCamera(map.grid, route.params.pose);
  const isLandscape = camera.viewSize.width > camera.viewSize.height;
  const hasEdits = Boolean(history?.entries.length);

  return (
    <View style={[styles.screen, (!history || isSaving) && styles.lockedScreen]}>
      <RegionsCanvas
        map={map}
        camera={camera}
        toolState={toolState}
        onTap={editor.handleTap}
        onStroke={editor.handleStroke}
      />
      <ViewerOverlay
        header={<RegionsHeader toolState={toolState} onLevelChange={editor.chooseLevel} />}
        controls={
          <IconButton
            testID="regions-fit"
            icon="scan-outline"
            variant="floating"
            label={t('viewer.fit')}
            onPress={camera.fitContent}
          />
        }
      />
      <View style={[styles.footer, { left, right }]}>
        <View style={[styles.notes, isLandscape && styles.sideNotes]}>
          {feedback && (
            <FloatingNote
              testID="regions-feedback"
              leading={<Icon name={FEEDBACK_ICONS[feedback.tone]} color={feedback.tone} />}
              message={feedback.message}
            />
          )}
          {history ? (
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
          )}
        </View>
        <ToolPanel tool={toolState.tool} onChange={editor.chooseTool}>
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
      </View>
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
  notes: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  // In landscape, centred notes would cover most of the map's height.
  sideNotes: { width: '34%', alignItems: 'flex-start' },
  footer: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
