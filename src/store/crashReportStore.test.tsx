import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppError } from '@model/errors';

import { createTinyMap } from '../../test/fakes/tinyMap';
import {
  loadCrashReport,
  recordCrash,
  recordUnexpectedError,
  useCrashReportStore,
} from './crashReportStore';

function getReport() {
  return useCrashReportStore.getState().report;
}

beforeEach(() => useCrashReportStore.setState({ report: undefined }));

test('a report survives a restart', async () => {
  await recordCrash('render', new Error('Broken'));
  const expectedReport = getReport();
  useCrashReportStore.setState({ report: undefined });
  await loadCrashReport();
  expect(getReport()).toEqual(expectedReport);
});

test("a report holds none of the user's names, notes or image data", async () => {
  const params = { seed: 7, inputMaskPath: 'maps/mask.bin', legend: { sea: ['#123456'] } };
  const project = { name: 'Hidden Realm', mode: 'fromMap', params };
  const map = { ...createTinyMap(), landmarks: [{ name: 'Barrow', note: 'The king is a lich' }] };
  await recordCrash('action', new Error('Hidden Realm, Barrow: The king is a lich'), {
    project,
    map,
  });
  expect(getReport().text).not.toMatch(/Hidden|Barrow|lich|mask\.bin|#123456/);
});

test('an expected failure makes no report', () => {
  recordUnexpectedError(createAppError('storageFull', 'No space'));
  expect(getReport()).toBeUndefined();
});

test('a report that cannot be stored causes no further error', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(recordCrash('uncaughtError', new Error('Broken'))).resolves.toBeUndefined();
});
