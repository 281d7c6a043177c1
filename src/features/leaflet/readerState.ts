import {
  doRangesOverlap,
  type DocumentSectionKey,
  type LeafletDocument,
  type TextRange,
} from './leafletDocument';
import { searchLeaflet } from './searchLeaflet';

/** `revision` changes with each request to show a hit, also when the hit is the same. */
export type CurrentHit = TextRange & {
  index: number;
  sectionKey: DocumentSectionKey;
  revision: number;
};

export type ReaderState = {
  document: LeafletDocument;
  query: string;
  /** Null while the query is too short to search. */
  hits: TextRange[] | null;
  currentHit: CurrentHit | null;
  revision: number;
  openKeys: DocumentSectionKey[];
  /** The open section that the next keystroke may close, because a keystroke opened it. */
  transientKey: DocumentSectionKey | null;
};

export type ReaderAction =
  | { type: 'changeQuery'; query: string }
  | { type: 'stepHit'; step: 1 | -1 }
  | { type: 'revealHit' }
  | { type: 'toggleSection'; key: DocumentSectionKey };

export const createReaderState = (document: LeafletDocument): ReaderState => ({
  document,
  query: '',
  hits: null,
  currentHit: null,
  revision: 0,
  openKeys: [],
  transientKey: null,
});

/** Makes the hit at `index` current and opens its section. */
const selectHit = (state: ReaderState, index: number): ReaderState => {
  const hit = state.hits?.[index];
  const section = hit && state.document.sections.find(range => doRangesOverlap(range, hit));
  if (hit === undefined || section === undefined) {
    return { ...state, currentHit: null };
  }
  const revision = state.revision + 1;
  const { openKeys } = state;
  return {
    ...state,
    revision,
    currentHit: { ...hit, index, sectionKey: section.key, revision },
    openKeys: openKeys.includes(section.key) ? openKeys : [...openKeys, section.key],
  };
};

const changeQuery = (state: ReaderState, query: string): ReaderState => {
  const hits = searchLeaflet(state.document, query);
  if (hits === null) {
    // Clearing the search leaves the passage on screen.
    return { ...state, query, hits, currentHit: null };
  }
  const openKeys = state.openKeys.filter(key => key !== state.transientKey);
  const nextState = selectHit({ ...state, query, hits, openKeys }, 0);
  const transientKey = nextState.openKeys.find(key => !openKeys.includes(key)) ?? null;
  return { ...nextState, transientKey };
};

const stepHit = (state: ReaderState, step: number): ReaderState => {
  const { hits, currentHit } = state;
  return hits === null || currentHit === null
    ? state
    : selectHit(state, (currentHit.index + step + hits.length) % hits.length);
};

const revealHit = (state: ReaderState): ReaderState =>
  state.currentHit && state.openKeys.includes(state.currentHit.sectionKey)
    ? selectHit(state, state.currentHit.index)
    : state;

const toggleSection = (state: ReaderState, key: DocumentSectionKey): ReaderState => {
  const { openKeys, transientKey } = state;
  if (openKeys.includes(key)) {
    return {
      ...state,
      openKeys: openKeys.filter(openKey => openKey !== key),
      transientKey: transientKey === key ? null : transientKey,
    };
  }
  const section = state.document.sections.find(candidate => candidate.key === key);
  const hitIndex = state.hits?.findIndex(hit => section && doRangesOverlap(section, hit)) ?? -1;
  return hitIndex === -1 ? { ...state, openKeys: [...openKeys, key] } : selectHit(state, hitIndex);
};

export const reduceReaderState = (state: ReaderState, action: ReaderAction): ReaderState => {
  switch (action.type) {
    case 'changeQuery':
      return changeQuery(state, action.query);
    case 'stepHit':
      return stepHit(state, action.step);
    case 'revealHit':
      return revealHit(state);
    case 'toggleSection':
      return toggleSection(state, action.key);
  }
};
