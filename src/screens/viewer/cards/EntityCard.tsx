import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/Button';
import { CompactFontScale } from '@components/fontScale';
import { IconButton } from '@components/IconButton';
import { Notice } from '@components/Notice';
import { Sheet } from '@components/Sheet';
import { useFormatters } from '@hooks/useFormatters';
import { findEntity } from '@model/entities';
import type { MapProject } from '@model/project';
import { isFlooded } from '@model/water';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { PlaceActions } from '@screens/campaign/PlaceActions';
import { PlaceAnnotations } from '@screens/campaign/PlaceAnnotations';
import type { CampaignTool } from '@screens/campaign/useCampaignTools';
import { updateViewSettings } from '@store/mapStore';
import { showErrorToast } from '@store/toastStore';

import { describeEntity, describeEconomy } from '../describeEntity';
import { StatGrid } from '../StatGrid';

import { CardHeader } from './CardHeader';
import { CountryLinks, DepositLinks, SettlementLinks } from './EntityLinks';
import { listEntityStats } from './entityStats';

/** Leaves room above the card for the selection. */
const MAX_HEIGHT_SHARE = 0.55;

interface EntityCardProps {
  project: MapProject;
  /** As shown, which in player view is without secrets and notes. */
  map: WorldMap;
  entity: EntityRef;
  onShowEntity: (entity: EntityRef) => void;
  onOpenTool: (tool: CampaignTool) => void;
  onRename: () => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** The sheet that describes the selected settlement, deposit, unit or natural feature. */
export function EntityCard({
  project,
  map,
  entity,
  onShowEntity,
  onOpenTool,
  onRename,
  onClose,
  onHeightChange,
}: EntityCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { kind, id } = entity;
  const record = findEntity(map, entity);
  const summary = describeEntity(map, entity);
  const description =
    record && 'economy' in record ? describeEconomy(map, record) : summary.description;
  const linkProps = { map, id, onShowEntity };

  return (
    <Sheet
      contentKey={`${kind}-${id}`}
      hasBackdrop={false}
      maxHeightShare={MAX_HEIGHT_SHARE}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      <CompactFontScale>
        <CardHeader {...summary} description={description}>
          {kind !== 'deposit' && (
            <IconButton
              testID="card-rename"
              icon="pencil"
              label={t('common.rename')}
              onPress={onRename}
            />
          )}
          <IconButton
            testID="sheet-close"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </CardHeader>
      </CompactFontScale>
      {kind !== 'landmark' && record && 'x' in record && isFlooded(map, record) && (
        <Notice icon="water" tone="warning" message={t('viewer.card.flooded')} />
      )}
      <StatGrid stats={listEntityStats(map, entity, formatters)} onShowEntity={onShowEntity} />
      {kind === 'settlement' && <SettlementLinks {...linkProps} />}
      {kind === 'deposit' && <DepositLinks {...linkProps} />}
      <PlaceActions map={map} entity={entity} onOpenTool={onOpenTool} />
      {kind === 'country' && <CountryLinks {...linkProps} />}
      <PlaceAnnotations entity={entity} />
      {kind === 'deposit' && project.viewSettings.style !== 'geology' && (
        <Button
          variant="secondary"
          icon="layers-outline"
          label={t('viewer.card.showGeology')}
          onPress={() => updateViewSettings(project.id, { style: 'geology' }).catch(showErrorToast)}
        />
      )}
    </Sheet>
  );
}
