import { createBlockMap } from '../../test/fixtures/blockMap';
import { forecastRegeneration } from './regenerationForecast';
import { renameEntity } from './rename';

test('the forecast of Re-place names the edited places that are under water', () => {
  const renamed = [
    { unitLevel: 'settlement', unitId: 0, name: 'Hilltop' },
    { unitLevel: 'settlement', unitId: 1, name: 'Marshend' },
    { unitLevel: 'province', unitId: 1, name: 'The Fens' },
  ].reduce(renameEntity, createBlockMap(['Aa1* Ab1*_']));
  const raised = { ...renamed, seaLevel: 100 };
  expect(forecastRegeneration(raised, (countyId) => countyId === 0)).toMatchObject({
    keptCount: 1,
    lostEntities: [{ name: 'The Fens' }, { name: 'Marshend' }],
  });
});
