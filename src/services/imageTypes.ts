import type { Framing } from '@imaging/framing';
import type { RgbaImage } from '@model/generationRequest';
import type { GridSize } from '@model/geometry';

/** `blocked`: the system will not ask again, so only its settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  requestCamera(): Promise<PermissionStatus>;
  requestPhotos(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

/** An upright photo that exists only in memory, without its metadata. */
export interface Photo extends GridSize {
  /** The framed part over white, scaled without distortion to fit the mask grid. */
  readPixels(framing: Framing): Promise<RgbaImage>;
  release(): void;
}

/**
 * Both calls resolve with undefined if the user cancels. They reject with `notAnImage`,
 * `imageTooLarge` or `cameraUnavailable`.
 */
export interface ImageSource {
  pickPhoto(): Promise<Photo | undefined>;
  takePhoto(): Promise<Photo | undefined>;
}
