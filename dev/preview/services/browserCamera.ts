import type { CameraService } from '../../../src/shared/services/AppServices';
import { readControls } from '../deviceControls';
import { BrowserCameraView } from './BrowserCameraView';

const getPermission = () => (readControls().camera === 'denied' ? 'denied' : 'granted');

export const browserCamera: CameraService = {
  getPermission,
  requestPermission: async () => getPermission(),
  async openSystemSettings() {
    // eslint-disable-next-line no-alert
    alert('On a phone, this opens the system settings. Here, allow the camera in the panel.');
  },
  CameraView: BrowserCameraView,
};
