import { act, render, screen } from '@testing-library/react-native';
import { useObjectOutput } from 'react-native-vision-camera';

import { CameraView } from './CameraView';

let mockController;

jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    Camera: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({ controller: mockController }));
      return <View testID="camera" {...props} />;
    },
    isScannedCode: object => 'value' in object,
    useObjectOutput: jest.fn(),
  };
});

const renderCamera = ({ hasTorch = true, maxZoom = 8, ...overrides } = {}) => {
  mockController = {
    device: { hasTorch },
    maxZoom,
    setTorchMode: jest.fn().mockResolvedValue(undefined),
    setZoom: jest.fn().mockResolvedValue(undefined),
  };
  const props = {
    isActive: true,
    isTorchOn: false,
    onCodeRead: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };
  render(<CameraView {...props} />);
  return props;
};

const startSensor = () => act(async () => screen.getByTestId('camera').props.onStarted());
const scanObjects = objects => useObjectOutput.mock.lastCall[0].onObjectsScanned(objects);

it('reports each decoded value of a frame', () => {
  const { onCodeRead } = renderCamera();

  scanObjects([{ value: '3400990000016' }, { value: undefined }, { value: '0103400990000016' }]);

  expect(onCodeRead.mock.calls).toEqual([['3400990000016'], ['0103400990000016']]);
});

it('drops a frame that is decoded after the camera became inactive', () => {
  const { onCodeRead } = renderCamera({ isActive: false });

  scanObjects([{ value: '3400990000016' }]);

  expect(onCodeRead).not.toHaveBeenCalled();
});

it('reports whether there is a torch when the sensor starts', async () => {
  const { onReady } = renderCamera({ hasTorch: false });

  await startSensor();

  expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
});

it('reports a session error as unavailable', () => {
  const { onUnavailable } = renderCamera();

  screen.getByTestId('camera').props.onError(new Error('No back camera'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('limits the zoom to what the camera supports', async () => {
  renderCamera({ maxZoom: 1 });

  await startSensor();

  expect(mockController.setZoom).toHaveBeenCalledWith(1);
});

it('turns the torch on again when the sensor restarts', async () => {
  renderCamera({ isTorchOn: true });
  mockController.setTorchMode.mockClear();

  await startSensor();

  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
});

it('turns the torch off when the camera becomes inactive', () => {
  const props = renderCamera({ isTorchOn: true });

  screen.rerender(<CameraView {...props} isActive={false} />);

  expect(mockController.setTorchMode).toHaveBeenLastCalledWith('off');
});

it('sends no torch request to a camera without a torch', async () => {
  renderCamera({ hasTorch: false, isTorchOn: true });

  await startSensor();

  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

it('stays available when a torch request is rejected', async () => {
  const { onUnavailable } = renderCamera({ isTorchOn: true });
  mockController.setTorchMode.mockRejectedValue(new Error('Camera is not active'));

  await startSensor();

  expect(onUnavailable).not.toHaveBeenCalled();
});
