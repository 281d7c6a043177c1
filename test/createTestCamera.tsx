import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
} from '../src/shared/services/AppServices';

/** Returns a camera that a test controls through its fields and `readCode`. */
export const createTestCamera = () => {
  const CameraView = (props: CameraViewProps) => {
    useEffect(() => {
      camera.viewProps = props;
      return () => {
        camera.viewProps = null;
      };
    });
    useEffect(() => {
      if (!props.isActive) {
        return;
      }
      if (camera.isAvailable) {
        camera.viewProps?.onReady({ hasTorch: camera.hasTorch });
      } else {
        camera.viewProps?.onUnavailable();
      }
    }, [props.isActive]);
    return null;
  };

  const camera = {
    permission: 'granted' as CameraPermission,
    /** The user's answer to the system's permission dialog. */
    permissionAnswer: 'granted' as CameraPermission,
    isAvailable: true,
    hasTorch: true,
    /** The props of the mounted view, or null when none is mounted. */
    viewProps: null as CameraViewProps | null,
    CameraView,
    getPermission: (): CameraPermission => camera.permission,
    requestPermission: jest.fn(async (): Promise<CameraPermission> => {
      camera.permission = camera.permissionAnswer;
      return camera.permission;
    }),
    openSystemSettings: jest.fn(async () => {}),
    /** Delivers frames before the next render, as a real camera does only while it is active. */
    readCode(...rawValues: string[]) {
      act(() => {
        if (camera.viewProps?.isActive) {
          rawValues.forEach(camera.viewProps.onCodeRead);
        }
      });
    },
  };
  return camera satisfies CameraService;
};
