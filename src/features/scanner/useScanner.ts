import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Vibration } from 'react-native';

import type { CameraViewProps, Database } from '../../shared/services/AppServices';
import { useIsAppActive } from '../../shared/useIsAppActive';
import { resolveScan, type ScanResult } from '../barcode/resolveScan';
import { createReadFilter } from './createReadFilter';
import { useOpenScannedBox } from './useOpenScannedBox';

const VIBRATION_DURATION_MS = 40;

export type ScanFailure = Exclude<ScanResult, { kind: 'found' }>;

// A box's barcode and its DataMatrix have different values and must count as one code.
const getResultCode = (result: ScanResult, rawValue: string): string => {
  if (result.kind === 'found') {
    return result.cip13;
  }
  return 'code' in result ? result.code : rawValue;
};

export const useScanner = (database: Database) => {
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const openScannedBox = useOpenScannedBox();
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  const [readFilter] = useState(createReadFilter);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // A cleanup, because the decoder can also deliver a read after the scanner has unmounted.
  useEffect(() => (isActive ? readFilter.pause : undefined), [isActive, readFilter]);

  // Reading continues under a failure: a box can carry another barcode beside the medicine's.
  const handleCodeRead = (rawValue: string) => {
    const result = resolveScan(database, rawValue);
    const isNewRead = readFilter.acceptRead(getResultCode(result, rawValue));
    if (!isNewRead || (failure !== null && result.kind !== 'found')) {
      return;
    }
    Vibration.vibrate(VIBRATION_DURATION_MS);
    if (result.kind === 'found') {
      readFilter.pause();
      setFailure(null);
      openScannedBox(result);
    } else {
      setFailure(result);
    }
  };

  const cameraProps: Omit<CameraViewProps, 'onUnavailable'> = {
    isActive,
    isTorchOn: isActive && isTorchOn,
    onCodeRead: handleCodeRead,
    onReady: capabilities => {
      setHasTorch(capabilities.hasTorch);
      readFilter.resume();
    },
  };

  const toggleTorch = () => setIsTorchOn(!isTorchOn);
  const clearFailure = () => setFailure(null);
  return { cameraProps, hasTorch, isTorchOn, toggleTorch, failure, clearFailure };
};
