import { createAppError } from '@model/errors';
import { registerServices } from '@services/registry';

import { createFakeExporter } from '../../test/fakes/fakeExporter';
import { exportBackup, importBackup, useBackupStore } from './backupStore';
import { useDialogStore } from './dialogStore';

jest.mock('./libraryStore', () => ({ refreshLibrary: jest.fn() }));

const reader = { close: jest.fn() };
const projectStore = { importBackup: jest.fn(), exportBackup: jest.fn() };

function getDialogMessage() {
  return useDialogStore.getState().dialog?.message;
}

beforeEach(() => {
  jest.clearAllMocks();
  useDialogStore.setState({ dialog: undefined });
  registerServices({
    projectStore,
    exporter: createFakeExporter(),
    filePicker: { pickFile: async () => reader },
  });
});

test.each([
  ['notABackup', 'isn’t a Landfold backup'],
  ['zippedBackup', 'Unzip it'],
  ['damagedBackup', 'incomplete or damaged'],
  ['newerVersion', 'newer version'],
  ['backupTooLarge', 'too large'],
  ['storageFull', 'not enough storage'],
])('an import that fails with %s names the cause', async (code, expectedText) => {
  projectStore.importBackup.mockRejectedValue(createAppError(code, ''));
  await importBackup();
  expect(getDialogMessage()).toContain(expectedText);
});

test('a failed import closes the file', async () => {
  projectStore.importBackup.mockRejectedValue(createAppError('damagedBackup', ''));
  await importBackup();
  expect(reader.close).toHaveBeenCalledTimes(1);
});

test('a double tap imports once', async () => {
  projectStore.importBackup.mockResolvedValue([]);
  await Promise.all([importBackup(), importBackup()]);
  expect(projectStore.importBackup).toHaveBeenCalledTimes(1);
});

test('Cancel ends an import without an error message', async () => {
  projectStore.importBackup.mockImplementation(async (_reader, { signal }) => {
    useBackupStore.getState().transfer.cancel();
    throw createAppError(signal.aborted ? 'cancelled' : 'damagedBackup', '');
  });
  await importBackup();
  expect(getDialogMessage()).toBeUndefined();
});

test('a backup names the damaged maps that it left out', async () => {
  projectStore.exportBackup.mockResolvedValue({ damagedMapNames: ['Varn'] });
  await exportBackup({ name: 'Library', projectIds: ['a', 'b'] }, 'share');
  expect(getDialogMessage()).toContain('Varn');
});
