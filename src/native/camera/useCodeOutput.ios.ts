import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { CodeOutputOptions } from './useCodeOutput';

// A new array would create a new output and restart the session.
const CODE_TYPES: ScannedObjectType[] = ['data-matrix', 'ean-13', 'code-128'];

export const useCodeOutput = ({ onCodeRead }: CodeOutputOptions): CameraOutput =>
  useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: objects => {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onCodeRead(value);
        }
      }
    },
  });
