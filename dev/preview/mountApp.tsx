import { registerRootComponent } from 'expo';

import App from '../../App';
import { createPreviewServices } from './createPreviewServices';

export function mountApp(): void {
  const services = createPreviewServices(new URLSearchParams(window.location.search));
  registerRootComponent(() => <App services={services} />);
}
