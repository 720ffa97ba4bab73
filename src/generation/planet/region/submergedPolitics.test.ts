import { applyOperation } from '@editing/operations';
import { regeneratePolitics } from '@generation/settlement/regeneratePolitics';
import { traceTopology } from '@grid/topology/traceTopology';
import { FIRST_PLANET_ID, isPlanetId } from '@model/ids';
import { applyNames, findDifferingNames } from '@model/inheritedNames';
import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { getById } from '@model/memoize';
import { getCountyOwnerIds, getUnitCountyIds } from '@model/ownership';
import { applyPlayerView } from '@model/playerView';

import { generateTestMap } from '../../../../test/fixtures/generateTestMap';
import { assignPlanetIds } from '../planetIds';

const COUNTRY_ID = FIRST_PLANET_ID;
const COUNTRY_ELEVATION = 2;

/** A map whose entities all came from a planet, with one country just above the sea. */
function createRegion() {
  const map = assignPlanetIds(generateTestMap());
  const { layers } = map.terrain;
  const countryIds = getCountyOwnerIds(map.politics, 'country');
  const elevation = layers.elevation.map((metres, index) =>
    countryIds[layers.countyId[index]] === COUNTRY_ID
      ? Math.min(metres, COUNTRY_ELEVATION)
      : metres,
  );
  return { ...map, terrain: { ...map.terrain, layers: { ...layers, elevation } } };
}

function regenerateAt(map, seaLevel) {
  const topology = traceTopology(map.grid, map.terrain.layers, seaLevel, SILENT_CONTEXT);
  const changed = { ...map, seaLevel, topology };
  return { ...changed, politics: regeneratePolitics(changed, SILENT_CONTEXT) };
}

const region = createRegion();
const flooded = regenerateAt(region, COUNTRY_ELEVATION);
const restored = regenerateAt(flooded, 0);

test('Re-place leaves out a country that is under water', () => {
  expect(flooded.politics.countries.map(({ id }) => id)).not.toContain(COUNTRY_ID);
});

describe('Re-place at the former sea level', () => {
  test.each(['country', 'province'])('returns every county to its %s', (level) => {
    expect(getCountyOwnerIds(restored.politics, level)).toEqual(
      getCountyOwnerIds(region.politics, level),
    );
  });

  test('restores the country with its name, colour and capital', () => {
    expect(getById(restored.politics.countries, COUNTRY_ID)).toEqual(
      getById(region.politics.countries, COUNTRY_ID),
    );
  });

  test('keeps every invariant', () => {
    expect(findInvariantViolations(restored)).toEqual(findInvariantViolations(region));
  });
});

test('a country that the planet renamed while it was submerged returns under the new name', () => {
  const planet = applyNames(region, [{ kind: 'country', id: COUNTRY_ID, name: 'Atlantis' }]);
  const renamed = applyNames(flooded, findDifferingNames(planet, flooded));
  expect(getById(regenerateAt(renamed, 0).politics.countries, COUNTRY_ID).name).toBe('Atlantis');
});

test('a country whose counties all went to a province that the user made does not return', () => {
  const split = applyOperation(flooded, {
    type: 'split',
    payload: { unitLevel: 'commandery', unitId: 0 },
  });
  const payload = {
    unitLevel: 'province',
    targetId: split.politics.provinces.find(({ id }) => !isPlanetId(id)).id,
    countyIds: getUnitCountyIds(region.politics, 'country', COUNTRY_ID),
  };
  const { politics } = regenerateAt(applyOperation(split, { type: 'paint', payload }), 0);
  expect(politics.countries.map(({ id }) => id)).not.toContain(COUNTRY_ID);
});

test('player view holds no note of a submerged country', () => {
  const countries = region.politics.countries.map((country) => ({ ...country, note: 'A lich' }));
  const annotated = { ...region, politics: { ...region.politics, countries } };
  const { politics } = applyPlayerView(regenerateAt(annotated, COUNTRY_ELEVATION));
  expect(JSON.stringify(politics).includes('A lich')).toBe(false);
});
