import { createLeaflet } from '../../../test/createTestLeaflet';
import { parseLeaflet } from './parseLeaflet';
import { createReaderState, reduceReaderState } from './readerState';

const document = parseLeaflet(
  createLeaflet({
    uses: '<p>sommeil</p>',
    precautions: '<p>somnolence</p>',
    sideEffects: '<p>somnolence, vertige</p>',
  }),
  [],
);

const applyActions = (...actions) => actions.reduce(reduceReaderState, createReaderState(document));
const changeQuery = query => ({ type: 'changeQuery', query });
const stepHit = step => ({ type: 'stepHit', step });
const toggleSection = key => ({ type: 'toggleSection', key });

it('opens only the section of the first hit', () => {
  expect(applyActions(changeQuery('somno')).openKeys).toEqual(['precautions']);
});

it('closes the section that an earlier keystroke opened', () => {
  expect(applyActions(changeQuery('som'), changeQuery('somn')).openKeys).toEqual(['precautions']);
});

it('keeps open the section that the user opened', () => {
  const state = applyActions(toggleSection('uses'), changeQuery('som'), changeQuery('somn'));
  expect(state.openKeys).toEqual(['uses', 'precautions']);
});

it('keeps the passage open when the query is cleared', () => {
  expect(applyActions(changeQuery('vertige'), changeQuery('')).openKeys).toEqual(['sideEffects']);
});

it('opens the section of the next hit', () => {
  expect(applyActions(changeQuery('somno'), stepHit(1)).openKeys).toContain('sideEffects');
});

it('steps from the first hit back to the last', () => {
  expect(applyActions(changeQuery('som'), stepHit(-1)).currentHit.index).toBe(2);
});

it('requests the only hit again on next', () => {
  const state = applyActions(changeQuery('vertige'));
  expect(reduceReaderState(state, stepHit(1)).currentHit.revision).not.toBe(
    state.currentHit.revision,
  );
});

it('moves to the first hit of a section that the user opens', () => {
  expect(applyActions(changeQuery('som'), toggleSection('sideEffects')).currentHit.index).toBe(2);
});

it('does not reopen a closed section to reveal its hit', () => {
  const state = applyActions(changeQuery('som'), toggleSection('uses'), { type: 'revealHit' });
  expect(state.openKeys).toEqual([]);
});
