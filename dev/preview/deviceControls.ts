import { CONTROLS_KEY, DEFAULT_CONTROLS, type DeviceControls } from './previewProtocol';
import { OFFLINE_COOKIE } from './proxySettings.mts';

export const readControls = (): DeviceControls => ({
  ...DEFAULT_CONTROLS,
  ...JSON.parse(localStorage.getItem(CONTROLS_KEY) ?? '{}'),
});

export const writeControls = (controls: DeviceControls): void => {
  document.cookie = `${OFFLINE_COOKIE}=${controls.isOffline}; path=/`;
  localStorage.setItem(CONTROLS_KEY, JSON.stringify(controls));
};

/** The app runs in a frame, which receives a `storage` event when the panel writes. */
export const subscribeToControls = (listener: () => void) => {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
};
