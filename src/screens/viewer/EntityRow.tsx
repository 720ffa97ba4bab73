import type { ReactElement } from 'react';

import { Icon } from '@components/Icon';
import { Row } from '@components/Row';
import type { EntityRef, WorldMap } from '@model/worldMap';

import { describeEntity } from './describeEntity';

interface EntityRowProps {
  map: WorldMap;
  entity: EntityRef;
  /** Replaces the entity's kind and nation. */
  description?: string;
  onShowEntity: (entity: EntityRef) => void;
}

/** A row that leads to an entity on the map. */
export function EntityRow({
  map,
  entity,
  description,
  onShowEntity,
}: EntityRowProps): ReactElement {
  const summary = describeEntity(map, entity);
  return (
    <Row
      {...summary}
      testID={`${entity.kind}-row`}
      description={description ?? summary.description}
      trailing={<Icon name="locate-outline" color="textMuted" />}
      onPress={() => onShowEntity(entity)}
    />
  );
}
