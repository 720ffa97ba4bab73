import { createLabelPlacer } from '@cartography/labels/labelPlacer';
import { getEntities, NAMED_ENTITY_KINDS } from '@model/entities';
import { DEFAULT_VIEW_SETTINGS, MAP_STYLE_NAMES } from '@model/viewSettings';

import { generateTestMap } from '../../../test/fixtures/generateTestMap';

import { getEntityPose, getSelectionHighlights } from './selectionView';

const landmarks = [{ id: 0, kind: 'ruin' as const, name: 'Old Keep', x: 256, y: 192 }];
const overview = { x: 0, y: 0, scale: 0.7, width: 390, height: 844 };
const insets = { top: 100, right: 20, bottom: 400, left: 20 };

test.each(MAP_STYLE_NAMES)(
  'the view that leads to a settlement shows its symbol in %s',
  (style) => {
    const map = generateTestMap();
    const viewSettings = { ...DEFAULT_VIEW_SETTINGS, style };
    const layOutLabels = createLabelPlacer((text) => text.length / 2);
    const hiddenSettlements = map.politics.settlements.filter(({ id, x, y }) => {
      const { scale } = getEntityPose(map, { kind: 'settlement', id }, overview, insets);
      const viewport = { x, y, scale, width: 1, height: 1 };
      const { symbols } = layOutLabels({ map, viewSettings, viewport });
      return !symbols.some(({ ref }) => ref.kind === 'settlement' && ref.id === id);
    });
    expect(hiddenSettlements).toEqual([]);
  },
);

test('going to a place never zooms out', () => {
  const map = generateTestMap();
  const entity = { kind: 'settlement', id: map.politics.settlements[0].id } as const;
  expect(getEntityPose(map, entity, { ...overview, scale: 18 }, insets)?.scale).toBe(18);
});

const HIGHLIGHTED_KINDS = [...NAMED_ENTITY_KINDS.filter((kind) => kind !== 'sea'), 'deposit'];

test.each(HIGHLIGHTED_KINDS)('a selected %s is highlighted', (kind) => {
  const map = { ...generateTestMap(), landmarks };
  const [{ id }] = getEntities(map, kind);
  expect(getSelectionHighlights(map, { kind, id })).toHaveLength(1);
});
