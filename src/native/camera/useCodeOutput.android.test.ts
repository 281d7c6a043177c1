import { renderHook } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { useCodeOutput } from './useCodeOutput.android';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const getScannerOptions = () => useBarcodeScannerOutput.mock.lastCall[0];

it('reports the raw value of each decoded barcode', () => {
  const onCodeRead = jest.fn();
  renderHook(() => useCodeOutput({ onCodeRead, onError: jest.fn() }));

  getScannerOptions().onBarcodeScanned([{ rawValue: undefined }, { rawValue: '\u001d010340' }]);

  expect(onCodeRead.mock.calls).toEqual([['\u001d010340']]);
});

it('passes the same format array on every render, so the session does not restart', () => {
  const { rerender } = renderHook(() =>
    useCodeOutput({ onCodeRead: jest.fn(), onError: jest.fn() }),
  );
  const firstFormats = getScannerOptions().barcodeFormats;

  rerender(undefined);

  expect(getScannerOptions().barcodeFormats).toBe(firstFormats);
});
