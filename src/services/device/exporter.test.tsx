import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExportFile } from '../exportFile';
import { deviceExporter } from './exporter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportFile = createExportFile(
  'Tiny Isle.json',
  'application/json',
  new TextEncoder().encode('{}'),
);
const pickedDirectory = new Directory(Paths.document, 'picked');
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
  pickedDirectory.create();
  pickDirectory.mockResolvedValue(pickedDirectory);
});

test('share hands the written file to the share sheet', async () => {
  await deviceExporter.share(exportFile);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, await new File(uri).text(), mimeType]).toEqual([
    'Tiny Isle.json',
    '{}',
    'application/json',
  ]);
});

test('a failure while writing leaves no file', async () => {
  const writeContent = (writer) =>
    writer.write(Uint8Array.of(1)).then(() => Promise.reject(new Error('Stopped')));
  await expect(deviceExporter.share({ ...exportFile, writeContent })).rejects.toThrow('Stopped');
  expect(Paths.cache.size).toBe(0);
});

test('saving twice replaces no file', async () => {
  await deviceExporter.saveToFiles(exportFile);
  await deviceExporter.saveToFiles(exportFile);
  expect(
    pickedDirectory
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Tiny Isle (2).json', 'Tiny Isle.json']);
});

test('a name that only the copy finds in use is numbered too', async () => {
  jest
    .spyOn(File.prototype, 'copy')
    .mockRejectedValueOnce({ code: 'ERR_DESTINATION_ALREADY_EXISTS' });
  await deviceExporter.saveToFiles(exportFile);
  expect(pickedDirectory.list().map(({ name }) => name)).toEqual(['Tiny Isle (2).json']);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'a picker that rejects with %s cancels the save and writes nothing',
  async (code) => {
    pickDirectory.mockRejectedValue({ code });
    expect(await deviceExporter.saveToFiles(exportFile)).toBe('cancelled');
    expect(Paths.cache.size + pickedDirectory.size).toBe(0);
  },
);
