import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/IconButton';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Sheet } from '@components/Sheet';
import { useFormatters } from '@hooks/useFormatters';
import { getVisibleMap } from '@model/playerView';
import { getMapStatistics } from '@model/statistics';
import type { WorldMap } from '@model/worldMap';
import { UndoLastChangeRow } from '@screens/editing/UndoLastChangeRow';
import { RenameMapSheet } from '@screens/library/RenameMapSheet';
import { useOpenMap } from '@store/mapStore';

import { StatGrid } from '../StatGrid';

import { Legend } from './Legend';
import { NationList } from './NationList';
import { ParameterList } from './ParameterList';

interface InfoSheetProps {
  onClose: () => void;
  onSelectCountry: (countryId: number) => void;
}

/** The figures, legend, nations and parameters of the open map. */
export function InfoSheet({ onClose, onSelectCountry }: InfoSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = useOpenMap();
  const { project } = openMap;
  const map = getVisibleMap(openMap.map, project.viewSettings);
  const [isRenaming, setIsRenaming] = useState(false);
  const canRegenerate = project.mode !== 'planetRegion' || project.parentPlanetId !== undefined;

  function openParameters(): void {
    onClose();
    navigation.navigate('Parameters', { regenerateProjectId: project.id });
  }

  if (isRenaming) return <RenameMapSheet project={project} onClose={() => setIsRenaming(false)} />;

  return (
    <Sheet
      onClose={onClose}
      title={project.name}
      subtitle={t('common.kindAndSeed', {
        kind: t(`common.modes.${project.mode}`),
        seed: project.params.seed,
      })}
      headerAction={
        <IconButton
          testID="rename-map"
          icon="pencil"
          label={t('common.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }
    >
      <MapFigures map={map} />
      <UndoLastChangeRow />
      <Legend map={map} styleName={project.viewSettings.style} />
      <NationList map={map} onSelectCountry={onSelectCountry} />
      <ParameterList project={project} />
      {canRegenerate && (
        <RowGroup>
          <Row
            testID="regenerate"
            icon="dice"
            title={t('viewer.info.regenerate')}
            description={t('viewer.info.regenerateDescription')}
            hasChevron
            onPress={openParameters}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

function MapFigures({ map }: { map: WorldMap }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatHeight, formatNumber } = useFormatters();
  const { areaKm2, population } = getMapStatistics(map);
  const peakHeight = map.terrain.highestPeak.elevation - map.seaLevel;
  const stats = [
    { label: t('viewer.info.landArea'), value: formatArea(areaKm2) },
    { label: t('viewer.card.population'), value: formatNumber(population) },
    { label: t('viewer.info.highestPeak'), value: formatHeight(peakHeight) },
  ];
  return <StatGrid stats={stats} />;
}
