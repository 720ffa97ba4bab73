import { useEffect, useMemo, useState } from 'react';

import { listOtherNames } from '@editing/rename';
import { getEntityName, type NamedEntityKind } from '@model/entities';
import { findNameProblem, type NameProblem } from '@model/names';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { getServices } from '@services/registry';
import { useOpenMap } from '@store/mapStore';
import { showErrorToast } from '@store/toastStore';

interface NameCheck {
  problem?: NameProblem;
  /** False while there is a problem, and until the names of related maps have been read. */
  isAccepted: boolean;
}

/** Checks a normalized `name` on this map and, for what a planet owns, on all that share it. */
export function useNameCheck(
  map: WorldMap,
  { kind, id }: EntityRef<NamedEntityKind>,
  name: string,
): NameCheck {
  const projectId = useOpenMap().project.id;
  const [relatedNames, setRelatedNames] = useState<string[]>();
  useEffect(() => {
    getServices()
      .projectStore.listRelatedNames(projectId, { kind, id })
      .then(setRelatedNames, showErrorToast);
  }, [projectId, kind, id]);

  const otherNames = useMemo(
    () => listOtherNames(map, { kind, id }).concat(relatedNames ?? []),
    [map, kind, id, relatedNames],
  );
  // A related map may have generated the current name too, which must not block a colour change.
  const isCurrentName = name === getEntityName(map, { kind, id });
  const problem = isCurrentName ? undefined : findNameProblem(name, otherNames);
  return { problem, isAccepted: !problem && relatedNames !== undefined };
}
