import { createReadFilter, REREAD_DELAY_MS } from './createReadFilter';

const CODE = '3400990000016';
const FRAME_INTERVAL_MS = 33;

const createFilterAfterRead = () => {
  const filter = createReadFilter();
  filter.acceptRead(CODE);
  return filter;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('accepts a code once however long it stays in view', () => {
  const filter = createReadFilter();
  const acceptedReads = Array.from({ length: 300 }, () => {
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    return filter.acceptRead(CODE);
  }).filter(Boolean);
  expect(acceptedReads).toHaveLength(1);
});

it('accepts a code again after it has left the view', () => {
  const filter = createFilterAfterRead();
  jest.advanceTimersByTime(REREAD_DELAY_MS + 1);
  expect(filter.acceptRead(CODE)).toBe(true);
});

it('accepts another code at once', () => {
  expect(createFilterAfterRead().acceptRead('3400990000023')).toBe(true);
});

it('accepts nothing while paused', () => {
  const filter = createReadFilter();
  filter.pause();
  expect(filter.acceptRead(CODE)).toBe(false);
});

it('does not count paused time as time out of view', () => {
  const filter = createFilterAfterRead();
  filter.pause();
  jest.advanceTimersByTime(10 * REREAD_DELAY_MS);
  filter.resume();
  expect(filter.acceptRead(CODE)).toBe(false);
});
