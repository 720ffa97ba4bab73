import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Sheet } from '@components/Sheet';
import { useFormatters } from '@hooks/useFormatters';
import { getFrameSizeKm } from '@model/regionFrame';
import { MapThumbnail } from '@screens/library/MapThumbnail';
import { RADIUS } from '@theme/tokens';

import type { RegionProject } from './usePlanetRegions';

interface RegionsSheetProps {
  regions: readonly RegionProject[];
  onOpenRegion: (region: RegionProject) => void;
  onAddRegion: () => void;
  onClose: () => void;
}

/** The planet's regions as a list, which also reaches those on the far side of the globe. */
export function RegionsSheet({
  regions,
  onOpenRegion,
  onAddRegion,
  onClose,
}: RegionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <Sheet
      onClose={onClose}
      title={t('planet.toolbar.regions')}
      footer={
        <Button
          testID="regions-add"
          icon="add"
          label={t('planet.toolbar.newRegion')}
          onPress={onAddRegion}
        />
      }
    >
      {regions.length === 0 ? (
        <EmptyState
          icon="map-outline"
          title={t('planet.regions.emptyTitle')}
          message={t('planet.regions.emptyMessage')}
        />
      ) : (
        <RowGroup>
          {regions.map((region) => (
            <Row
              key={region.id}
              title={region.name}
              description={t('planet.regions.width', {
                distance: formatDistance(getFrameSizeKm(region.regionRect).widthKm),
              })}
              leading={<MapThumbnail project={region} style={styles.thumbnail} />}
              hasChevron
              onPress={() => onOpenRegion(region)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, borderRadius: RADIUS.badge } });
