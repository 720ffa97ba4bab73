import type { ReactElement } from 'react';

import type { Camera } from '@components/map/useCamera';
import type { EntityRef, WorldMap } from '@model/worldMap';

import { AddPlaceSheet } from './AddPlaceSheet';
import { MovePlaceSheet } from './MovePlaceSheet';
import { NoteSheet } from './NoteSheet';
import { ResizeSheet } from './ResizeSheet';
import { TravelSheet } from './TravelSheet';
import type { CampaignTools } from './useCampaignTools';

interface CampaignSheetsProps {
  map: WorldMap;
  camera: Camera;
  campaign: CampaignTools;
  onShowEntity: (entity: EntityRef) => void;
}

/** The sheet of the campaign tool in use. */
export function CampaignSheets({
  map,
  camera,
  campaign,
  onShowEntity,
}: CampaignSheetsProps): ReactElement | null {
  const { tool, journey, setTool } = campaign;
  const closeTool = (): void => setTool(undefined);
  switch (tool?.name) {
    case 'add':
      return (
        <AddPlaceSheet
          point={tool.point}
          camera={camera}
          onClose={closeTool}
          onAdded={(place) => {
            closeTool();
            onShowEntity(place);
          }}
        />
      );
    case 'move':
      return <MovePlaceSheet entity={tool.entity} point={tool.point} onClose={closeTool} />;
    case 'note':
      return <NoteSheet entity={tool.entity} onClose={closeTool} />;
    case 'resize':
      return <ResizeSheet entity={tool.entity} onClose={closeTool} />;
    case 'travel':
      return (
        <TravelSheet
          map={map}
          camera={camera}
          tool={tool}
          journey={journey}
          onChange={setTool}
          onClose={closeTool}
        />
      );
    default:
      return null;
  }
}
