import { useNavigation } from '@react-navigation/native';
import { minBy } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { containsLonLat, getFrameSizeKm, type LonLat } from '@model/regionFrame';
import { findCountryCenter } from '@rendering/planet/planetLabels';
import type { ProjectionName } from '@rendering/planet/projection';
import type { Scene } from '@rendering/scene';
import { ExportSheet } from '@screens/viewer/export/ExportSheet';
import { InfoSheet } from '@screens/viewer/info/InfoSheet';
import { updateViewSettings, type OpenMap } from '@store/mapStore';
import { showErrorToast } from '@store/toastStore';

import { FramePanel } from './FramePanel';
import { PlanetCanvas } from './PlanetCanvas';
import { PlanetControls, type ToolbarAction } from './PlanetControls';
import { findInitialViewCenter, findFreeSite } from './planetSites';
import { RegionsSheet } from './RegionsSheet';
import { useFrameDraft } from './useFrameDraft';
import { usePlanetCamera } from './usePlanetCamera';
import { usePlanetRegions } from './usePlanetRegions';

type SheetName = Exclude<ToolbarAction, 'newRegion'>;

/** The `PlanetView.radius` at which a country and its neighbours fill a phone's screen. */
const COUNTRY_VIEW_RADIUS = 760;

export function PlanetViewer({ openMap, scene }: { openMap: OpenMap; scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, map } = openMap;
  const look = project.viewSettings.style === 'political' ? 'political' : 'terrain';
  const [projection, setProjection] = useState<ProjectionName>('globe');
  const [sheetName, setSheetName] = useState<SheetName>();
  const closeSheet = (): void => setSheetName(undefined);
  const [initialPosition] = useState(() => findInitialViewCenter(map));
  const camera = usePlanetCamera(projection, initialPosition);
  const regions = usePlanetRegions(project.id);
  const { draft, drawnFrame, placeFrameAt, dragFrameTo, scaleFrameBy, clearFrame } = useFrameDraft(
    map,
    regions,
    camera,
  );

  // The frame outlasts a visit to Parameters, and ends once it has become a region.
  const handleRegionCountChange = useEffectEvent(clearFrame);
  useEffect(() => handleRegionCountChange(), [regions.length]);

  const handleTap = useCallback(
    (position: LonLat): void => {
      const region = minBy(
        regions.filter(({ regionRect }) => containsLonLat(regionRect, position)),
        ({ regionRect }) => getFrameSizeKm(regionRect).widthKm,
      );
      const frame = drawnFrame.get();
      if (frame && containsLonLat(frame.rect, position)) return;
      if (region) navigation.navigate('MapViewer', { projectId: region.id });
      else placeFrameAt(position);
    },
    [regions, navigation, placeFrameAt, drawnFrame],
  );

  function addRegion(): void {
    closeSheet();
    placeFrameAt(findFreeSite(map, regions, [camera.lon.get(), camera.lat.get()]));
  }

  function showCountry(countryId: number): void {
    closeSheet();
    const center = findCountryCenter(map, countryId);
    if (center) camera.moveTo(center, COUNTRY_VIEW_RADIUS);
  }

  return (
    <View style={styles.viewer}>
      <PlanetCanvas
        scene={scene}
        map={map}
        look={look}
        regions={regions}
        label={t('planet.canvasLabel', { name: project.name })}
        camera={camera}
        frame={drawnFrame}
        onTap={handleTap}
        onFrameDrag={dragFrameTo}
      />
      <PlanetControls
        name={project.name}
        regionCount={regions.length}
        projection={projection}
        look={look}
        framePanel={
          draft && (
            <FramePanel
              draft={draft}
              onScale={scaleFrameBy}
              onClose={clearFrame}
              onSubmit={() =>
                navigation.navigate('Parameters', {
                  mode: 'planetRegion',
                  planetId: project.id,
                  regionRect: draft.rect,
                })
              }
            />
          )
        }
        onChangeProjection={setProjection}
        onChangeLook={(style) => updateViewSettings(project.id, { style }).catch(showErrorToast)}
        onShowWholePlanet={camera.showWholePlanet}
        onAction={(action) => (action === 'newRegion' ? addRegion() : setSheetName(action))}
      />
      {sheetName === 'regions' && (
        <RegionsSheet
          regions={regions}
          onAddRegion={addRegion}
          onOpenRegion={({ id }) => {
            closeSheet();
            navigation.navigate('MapViewer', { projectId: id });
          }}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'export' && <ExportSheet scene={scene} onClose={closeSheet} />}
      {sheetName === 'info' && <InfoSheet onSelectCountry={showCountry} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
