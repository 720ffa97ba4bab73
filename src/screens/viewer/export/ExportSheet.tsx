import { difference } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@components/SegmentedControl';
import { Sheet } from '@components/Sheet';
import { JSON_SECTIONS, type JsonSection } from '@export/formats';
import { hasSecretsOrNotes } from '@model/playerView';
import type { Scene } from '@rendering/scene';
import { createDataExport } from '@store/dataExport';
import { useOpenMap } from '@store/mapStore';
import { useSettingsStore } from '@store/settingsStore';
import { DISABLED_OPACITY, SPACING } from '@theme/tokens';

import { PlayerViewSwitch } from '../PlayerViewSwitch';

import { createPngExport, getPngOptions } from './createPngExport';
import { ExportFooter } from './ExportFooter';
import { FormatDetails } from './FormatDetails';
import { JsonOptions } from './JsonOptions';
import { MoreExports, type ExtraFormat } from './MoreExports';
import { PngOptions } from './PngOptions';
import { useExportTask, type Destination } from './useExportTask';

const MAIN_FORMATS = ['png', 'json'] as const;
type Format = (typeof MAIN_FORMATS)[number] | ExtraFormat;

/** These hold no places, so they are the same in either view. */
const HEIGHTMAP_FORMATS: Format[] = ['heightmapPng', 'unityRaw', 'unrealRaw'];
const DEFAULT_SCALE = 2;

interface ExportSheetProps {
  onClose: () => void;
  scene: Scene;
}

/** Exports the open map. Each opening starts from the default choices. */
export function ExportSheet({ onClose, scene }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { project, map } = openMap;
  const distanceUnit = useSettingsStore((state) => state.distanceUnit);
  const task = useExportTask();
  const [format, setFormat] = useState<Format>('png');
  const [scale, setScale] = useState(DEFAULT_SCALE);
  const [omittedSections, setOmittedSections] = useState<JsonSection[]>([]);

  const pngOptions = useMemo(
    () => getPngOptions(openMap, scale, distanceUnit),
    [openMap, scale, distanceUnit],
  );
  const hasLandmarks = pngOptions.map.landmarks.length > 0;
  const offeredSections = JSON_SECTIONS.filter(
    (section) => section !== 'landmarks' || hasLandmarks,
  );
  const sections = difference(offeredSections, omittedSections);
  const isMainFormat = format === 'png' || format === 'json';
  const viewName = project.viewSettings.isPlayerView ? 'playerView' : 'fullView';
  const isBusy = task.progress !== undefined;

  function startExport(destination: Destination): Promise<void> {
    return task.startExport(destination, (transferOptions) => {
      if (format === 'png') return createPngExport(scene, pngOptions, transferOptions);
      const options = format === 'json' ? { format, sections } : { format };
      return createDataExport(project, map, options, transferOptions);
    });
  }

  function chooseFormat(nextFormat: Format): void {
    task.clearError();
    setFormat(nextFormat);
  }

  function chooseScale(nextScale: number): void {
    task.clearError();
    setScale(nextScale);
  }

  return (
    <Sheet
      onClose={onClose}
      isDismissible={!isBusy}
      title={isMainFormat ? t('exporting.title') : t(`exporting.formats.${format}.title`)}
      subtitle={HEIGHTMAP_FORMATS.includes(format) ? undefined : t(`exporting.${viewName}`)}
      contentKey={isMainFormat ? 'main' : format}
      onBack={isMainFormat ? undefined : () => chooseFormat('png')}
      footer={
        <ExportFooter
          task={task}
          isDisabled={format === 'json' && sections.length === 0}
          onExport={startExport}
          onReduceScale={
            format === 'png' && scale > DEFAULT_SCALE ? () => chooseScale(DEFAULT_SCALE) : undefined
          }
        />
      }
    >
      {isMainFormat ? (
        <View aria-hidden={isBusy} style={[styles.choices, isBusy && styles.lockedChoices]}>
          <SegmentedControl
            testID="export-format"
            label={t('exporting.format')}
            options={MAIN_FORMATS.map((value) => ({ value, label: t(`exporting.${value}.title`) }))}
            value={format}
            onChange={chooseFormat}
          />
          {format === 'png' ? (
            <PngOptions scene={scene} options={pngOptions} onChangeScale={chooseScale} />
          ) : (
            <JsonOptions
              offeredSections={offeredSections}
              omittedSections={omittedSections}
              onChange={setOmittedSections}
            />
          )}
          {hasSecretsOrNotes(map) && <PlayerViewSwitch project={project} />}
          <MoreExports onChoose={chooseFormat} />
        </View>
      ) : (
        <FormatDetails format={format} grid={map.grid} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: SPACING.lg },
  lockedChoices: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
