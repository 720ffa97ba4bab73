import { createTinyMap } from '../../test/fakes/tinyMap';
import { exportTestMap } from '../../test/fixtures/exportTestMap';
import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { trimForExport } from './exportedMap';
import { JSON_SECTIONS } from './formats';

const TEXT_FORMATS = [
  { format: 'json', sections: JSON_SECTIONS },
  { format: 'geoJson' },
  { format: 'gazetteer' },
];

/** Weston's gold and a lair are secret, and everything has a note. */
function createMapWithSecrets() {
  const map = createTinyMap();
  map.terrain.deposits[0].isSecret = true;
  map.landmarks = [
    { id: 0, kind: 'lair', name: 'Wyrm Hole', x: 15.5, y: 9.5, isSecret: true },
    { ...map.landmarks[0], id: 1, isSecret: false },
  ];
  for (const entity of [...map.landmarks, ...map.politics.countries, ...map.politics.settlements])
    entity.note = 'The duke lies';
  return map;
}

function createMapThatNeverHadSecrets() {
  const map = createTinyMap();
  map.terrain.deposits = [{ ...map.terrain.deposits[1], id: 0 }];
  Object.assign(map.politics.settlements[0], { depositIds: [], economy: 'farming' });
  Object.assign(map.politics.settlements[1], { depositIds: [0] });
  return map;
}

test.each(TEXT_FORMATS)(
  'a player export as $format equals that of a map that never had secrets',
  (options) => {
    const { content } = exportTestMap(createMapWithSecrets(), options, { isPlayerView: true });
    expect(content).toBe(exportTestMap(createMapThatNeverHadSecrets(), options).content);
  },
);

test.each(TEXT_FORMATS)("a game master's export as $format holds secrets and notes", (options) => {
  const { content } = exportTestMap(createMapWithSecrets(), options);
  expect(content).toContain('Wyrm Hole');
  expect(content).toContain('The duke lies');
});

test.each(TEXT_FORMATS)('a trimmed map gives the same $format as the whole map', (options) => {
  const map = generateTestMap();
  expect(exportTestMap(trimForExport(map), options)).toEqual(exportTestMap(map, options));
});
