import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { requestConfirmation } from '@store/dialogStore';

import { DialogHost } from './DialogHost';
import { SheetPanel } from './SheetPanel';

test('Android Back cancels a dialog rather than the sheet under it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  render(
    <>
      <SheetPanel onClose={jest.fn()} />
      <DialogHost />
    </>,
  );
  const onAnswer = jest.fn();
  act(
    () => void requestConfirmation({ title: 'Discard?', confirmLabel: 'Discard' }).then(onAnswer),
  );

  // Android calls the newest listener first.
  const [, handleBack] = addBackListener.mock.lastCall;
  await act(async () => handleBack());
  expect(onAnswer).toHaveBeenCalledWith(false);
});
