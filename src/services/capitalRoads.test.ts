import { applyOperation, applyOperations } from '@editing/operations';
import { jobHost } from '@jobs/index';

import { createInlineJobChannel } from '../../dev/inlineJobChannel';
import { createBlockMap } from '../../test/fixtures/blockMap';
import { connectFoundedCapitals } from './capitalRoads';
import { createJobRunner } from './jobRunner';

test('the job gives a founded capital the same roads as the command line does', async () => {
  const map = createBlockMap(['Aa1* Ba1* Ba1']);
  const stroke = { type: 'paint', payload: { unitLevel: 'country', targetId: 0, countyIds: [1] } };
  const jobRunner = createJobRunner(createInlineJobChannel(jobHost));
  const connected = await connectFoundedCapitals(jobRunner, map, applyOperation(map, stroke));
  expect(connected.politics).toEqual(applyOperations(map, [stroke]).politics);
});
