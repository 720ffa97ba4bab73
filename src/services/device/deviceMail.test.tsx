import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { deviceMail } from './deviceMail';

const mockFiles = new Map();

jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return { uri, create: jest.fn(), write: (text) => mockFiles.set(uri, text) };
  }),
}));

const message = { subject: 'Report', body: '', attachment: { name: 'report.txt', text: 'Stack' } };

test('a device without a mail account is reported', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await deviceMail.compose(message)).toBe('noAccount');
});

test('the composer gets the report as an attached file', async () => {
  isAvailableAsync.mockResolvedValue(true);
  await deviceMail.compose(message);
  const [{ attachments }] = composeAsync.mock.lastCall;
  expect(attachments.map((uri) => mockFiles.get(uri))).toEqual(['Stack']);
});
