import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission, CameraService } from '../../shared/services/AppServices';
import { CameraView } from './CameraView';

export const createCameraService = (): CameraService => {
  // Android reports "not-determined" again after a first refusal. Without this flag, the read that
  // follows the dialog would replace the explanation with a second request.
  let wasRefusedSinceLaunch = false;

  const getPermission = (): CameraPermission => {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === 'authorized') {
      return 'granted';
    }
    return status === 'not-determined' && !wasRefusedSinceLaunch ? 'undetermined' : 'denied';
  };

  return {
    getPermission,
    requestPermission: async () => {
      wasRefusedSinceLaunch = !(await VisionCamera.requestCameraPermission());
      return getPermission();
    },
    openSystemSettings: () => Linking.openSettings(),
    CameraView,
  };
};
