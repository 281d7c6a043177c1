import fc from 'fast-check';

import { createHistoryEntry } from '../../../test/createStoredItems';
import { createTestServices } from '../../../test/createTestServices';
import { createAppStore } from '../store/store';
import { groupByDay } from './groupByDay';
import { removeHistoryEntry } from './historyRemoval';
import { addHistoryEntry, historySlice, restoreHistoryEntry } from './historySlice';

const MINUTE_MS = 60_000;
const START_TIME = Date.parse('2027-01-04T22:00:00Z');

/** Visits to four medications, separated by `minimumGap` to 600 minutes. */
const generateVisits = (minimumGap, lengthLimits = { minLength: 1, maxLength: 40 }) =>
  fc
    .array(
      fc.record({
        cis: fc.constantFrom('1', '2', '3', '4'),
        gap: fc.oneof(fc.integer({ min: 0, max: 12 }), fc.integer({ min: minimumGap, max: 600 })),
      }),
      lengthLimits,
    )
    .map(steps => {
      let time = START_TIME;
      return steps.map(({ cis, gap }, index) => {
        time += gap * MINUTE_MS;
        return createHistoryEntry({ id: `${index}`, cis, at: new Date(time).toISOString() });
      });
    });

const forwardVisits = generateVisits(0);
const visitsWithClockChanges = generateVisits(-600);

const replayVisits = visits => visits.map(addHistoryEntry).reduce(historySlice.reducer, []);

const assertProperty = (arbitrary, predicate, numRuns = 100) =>
  fc.assert(fc.property(arbitrary, predicate), { seed: 20270104, numRuns });

describe('history properties', () => {
  it('starts with the last visit, whatever the clock does', () => {
    assertProperty(visitsWithClockChanges, visits => {
      const { cis, at } = visits.at(-1);
      expect(replayVisits(visits)[0]).toMatchObject({ cis, at });
    });
  });

  it('never holds an id twice', () => {
    assertProperty(visitsWithClockChanges, visits => {
      const ids = replayVisits(visits).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  it('keeps exactly the visits that no repeat follows within 10 minutes', () => {
    assertProperty(forwardVisits, visits => {
      const keptVisits = visits.filter(({ cis, at }, index) => {
        const repeat = visits.slice(index + 1).find(visit => visit.cis === cis);
        return !repeat || Date.parse(repeat.at) - Date.parse(at) > 10 * MINUTE_MS;
      });
      const describeVisit = ({ cis, at }) => `${cis} ${at}`;
      expect(replayVisits(visits).map(describeVisit)).toEqual(
        keptVisits.map(describeVisit).reverse(),
      );
    });
  });

  it('stops growing at 500 entries', () => {
    const longSequences = generateVisits(11, { minLength: 800, maxLength: 800 });
    assertProperty(longSequences, visits => replayVisits(visits).length === 500, 1);
  });

  it('is unchanged by a removal and its undo', () => {
    assertProperty(fc.tuple(visitsWithClockChanges, fc.nat()), ([visits, position]) => {
      const store = createAppStore(createTestServices());
      visits.forEach(visit => store.dispatch(addHistoryEntry(visit)));
      const entries = store.getState().history;

      const removal = store.dispatch(removeHistoryEntry(entries[position % entries.length]));
      store.dispatch(restoreHistoryEntry(removal));

      expect(store.getState().history).toEqual(entries);
    });
  });

  it('shows each day once and every entry, newest first', () => {
    assertProperty(visitsWithClockChanges, visits => {
      const entries = replayVisits(visits);
      const days = groupByDay(entries);
      const shownTimes = days.flatMap(day => day.entries.map(({ at }) => at));

      expect(new Set(days.map(({ date }) => date)).size).toBe(days.length);
      expect(shownTimes).toEqual(
        entries
          .map(({ at }) => at)
          .sort()
          .reverse(),
      );
    });
  });
});
