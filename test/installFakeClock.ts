import dayjs from 'dayjs';

afterEach(() => jest.useRealTimers());

/** Fakes the date and timeouts until the test ends. Sockets and promises keep working. */
export const installFakeClock = (localTime: string): void => {
  jest.useFakeTimers({
    now: dayjs(localTime).toDate(),
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'],
  });
};

/** Sets the date, forwards or backwards, and runs no timeout. */
export const setClock = (localTime: string): void => jest.setSystemTime(dayjs(localTime).toDate());
