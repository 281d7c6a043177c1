import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { CodeOutputOptions } from './useCodeOutput';

// A new array would create a new output and restart the session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['data-matrix', 'ean-13', 'code-128'];

export const useCodeOutput = ({ onCodeRead, onError }: CodeOutputOptions): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCodeRead(rawValue);
        }
      }
    },
    onError,
  });
