/** The `localStorage` key through which the panel and the browser tests control the device. */
export const CONTROLS_KEY = 'preview.controls';

export type DeviceControls = {
  isOffline: boolean;
  camera: 'allowed' | 'denied' | 'missing' | 'webcam';
  /** The URL of the picture in front of the camera. */
  imageUrl: string | null;
};

export const DEFAULT_CONTROLS: DeviceControls = {
  isOffline: false,
  camera: 'allowed',
  imageUrl: null,
};
