import type { CameraOutput } from 'react-native-vision-camera';

export type CodeOutputOptions = {
  onCodeRead(rawValue: string): void;
  onError(): void;
};

/**
 * Returns the camera output that decodes EAN-13, DataMatrix and Code 128. Each platform has its own
 * file, because the other platform's decoder throws when it is loaded or created.
 */
export function useCodeOutput(options: CodeOutputOptions): CameraOutput;
