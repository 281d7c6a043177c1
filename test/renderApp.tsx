import { act, render, userEvent } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';

import { App } from '../App';
import { createTestDevice, type TestDeviceOptions } from './createTestDevice';
import type { TestServices } from './createTestServices';

type Options = TestDeviceOptions & {
  /** Runs before the first render, to set the camera's permission or the fake API's mode. */
  prepare?(device: Awaited<ReturnType<typeof createTestDevice>>): void | Promise<void>;
};

const mountApp = async (services: TestServices) => {
  const view = render(<App services={services} />);
  // The in-memory services open the installed catalog within one turn of the event loop.
  await act(() => setImmediate());
  return view;
};

/** Renders the real app: by default in English, past the disclaimer, with a catalog open. */
export const renderApp = async ({ prepare, ...options }: Options = {}) => {
  const device = await createTestDevice(options);
  await prepare?.(device);
  let view = await mountApp(device.services);

  const restartApp = async () => {
    view.unmount();
    // A new process has new services, over the same storage.
    view = await mountApp({ ...device.services });
  };
  return { ...device, user: userEvent.setup(), restartApp };
};
