import type { Services } from './types';

let registeredServices: Services | undefined;

/** `App` registers its `services` prop here, so that stores outside React can reach it. */
export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices was called before registerServices');
  return registeredServices;
}
