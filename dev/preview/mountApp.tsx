import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import App from '../../App';
import { createPreviewServices } from './createPreviewServices';
import { emulateSystemText } from './systemText';

export function mountApp(): void {
  // The bottom sheet's text field calls a method that react-native-web has only under its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  emulateSystemText();

  const services = createPreviewServices(new URLSearchParams(window.location.search));
  registerRootComponent(() => <App services={services} />);
}
