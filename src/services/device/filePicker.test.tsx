import { File, Paths } from 'expo-file-system';

import { deviceFilePicker } from './filePicker';

const pickFile = jest.spyOn(File, 'pickFileAsync');

test('a cancelled picker gives no reader', async () => {
  pickFile.mockResolvedValue({ canceled: true, result: null });
  expect(await deviceFilePicker.pickFile()).toBeUndefined();
});

test('the reader returns the requested range of the picked file', async () => {
  const file = new File(Paths.cache, 'maps.landfold');
  file.write(Uint8Array.of(10, 11, 12, 13));
  pickFile.mockResolvedValue({ canceled: false, result: file });
  const reader = await deviceFilePicker.pickFile();
  expect([...(await reader.read(1, 2))]).toEqual([11, 12]);
});

test('closing the reader deletes the temporary copy', async () => {
  const file = new File(Paths.cache, 'copy.landfold');
  file.write(Uint8Array.of(1));
  pickFile.mockResolvedValue({ canceled: false, result: file });
  (await deviceFilePicker.pickFile()).close();
  expect(file.exists).toBe(false);
});
