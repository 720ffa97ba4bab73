import type { Permissions, PermissionStatus } from '@services/imageTypes';

/** Answers every request with the given status, or else grants it. */
export function createFixedPermissions(
  statuses: { camera?: string | null; photos?: string | null } = {},
): Permissions {
  const parseStatus = (status?: string | null): PermissionStatus =>
    status === 'denied' || status === 'blocked' ? status : 'granted';
  return {
    requestCamera: async () => parseStatus(statuses.camera),
    requestPhotos: async () => parseStatus(statuses.photos),
    openSystemSettings: async () => console.info('A phone opens its system settings here.'),
  };
}
