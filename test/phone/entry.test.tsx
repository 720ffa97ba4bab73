import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  scheduleOnRuntime: jest.fn(),
}));

test('the phone entry starts on the empty Library with the device services', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);
  expect(await screen.findByText('No maps yet', {}, { timeout: 60_000 })).toBeOnTheScreen();
});
