import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';

import type { CameraViewProps } from '../../shared/services/AppServices';
import { useCodeOutput } from './useCodeOutput';

// A box's DataMatrix is under 1 cm wide, and large sensors cannot focus closer than about 20 cm.
const SCAN_ZOOM = 2;

// Android rejects a torch or zoom request that is superseded or that meets a closing camera.
// Scanning still works, and both are applied again when the sensor next starts.
const ignoreControlError = () => {};

export const CameraView = ({
  isActive,
  isTorchOn,
  onCodeRead,
  onReady,
  onUnavailable,
}: CameraViewProps) => {
  const cameraRef = useRef<CameraRef>(null);
  const [startCount, setStartCount] = useState(0);

  // A frame that is being decoded when the camera stops still reports its result or its error.
  const codeOutput = useCodeOutput({
    onCodeRead: rawValue => isActive && onCodeRead(rawValue),
    onError: () => isActive && onUnavailable(),
  });

  // The torchMode and zoom props would report their errors to onError, as a failed camera.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (controller?.device.hasTorch) {
      controller.setTorchMode(isActive && isTorchOn ? 'on' : 'off').catch(ignoreControlError);
    }
  }, [isActive, isTorchOn, startCount]);

  const handleStarted = () => {
    const controller = cameraRef.current?.controller;
    if (controller) {
      controller.setZoom(Math.min(SCAN_ZOOM, controller.maxZoom)).catch(ignoreControlError);
      setStartCount(count => count + 1);
      onReady({ hasTorch: controller.device.hasTorch });
    }
  };

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      // Unlike useCameraDevice, a position reports a missing camera to onError.
      device="back"
      outputs={[codeOutput]}
      orientationSource="interface"
      isActive={isActive}
      onStarted={handleStarted}
      onError={() => onUnavailable()}
    />
  );
};
