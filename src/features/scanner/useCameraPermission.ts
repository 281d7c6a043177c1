import { useEffect, useRef, useState } from 'react';

import type { CameraPermission } from '../../shared/services/AppServices';
import { useServices } from '../../shared/services/ServicesContext';
import { useIsAppActive } from '../../shared/useIsAppActive';

/** Requests the camera permission once, and notices when the user grants it in the settings. */
export const useCameraPermission = (): CameraPermission => {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    if (camera.getPermission() === 'granted') {
      setPermission('granted');
    } else if (!hasRequested.current) {
      // Android's permission dialog sends the app to the background and back.
      hasRequested.current = true;
      camera.requestPermission().then(
        result => setPermission(result === 'granted' ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
  }, [camera, isAppActive]);

  return permission;
};
