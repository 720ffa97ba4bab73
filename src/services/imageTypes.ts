export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  requestCamera(): Promise<PermissionStatus>;
  requestPhotos(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

/** Both calls resolve with undefined if the user cancels. */
export interface ImageSource {
  pickPhoto(): Promise<PickedImage | undefined>;
  takePhoto(): Promise<PickedImage | undefined>;
}
