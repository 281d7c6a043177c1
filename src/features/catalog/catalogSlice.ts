import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CatalogFailure } from './CatalogUpdateError';
import type { InstalledCatalog } from './installedCatalog';

type CatalogUpdate =
  | { status: 'idle' | 'checking' | 'upToDate' | 'updated' }
  | { status: 'downloading'; percent: number }
  | { status: 'failed'; failure: CatalogFailure };

type CatalogState = {
  /** The progress of opening, at launch, the catalog that `installed` points to. */
  startUp: 'pending' | 'opening' | 'done';
  installed: InstalledCatalog | null;
  update: CatalogUpdate;
};

const initialState: CatalogState = {
  startUp: 'pending',
  installed: null,
  update: { status: 'idle' },
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    beginStartUp(state) {
      state.startUp = 'opening';
    },
    finishStartUp(state, action: PayloadAction<{ isOpen: boolean }>) {
      state.startUp = 'done';
      if (!action.payload.isOpen) {
        state.installed = null;
      }
    },
    setInstalledCatalog(state, action: PayloadAction<InstalledCatalog>) {
      state.installed = action.payload;
    },
    setCatalogUpdate(state, action: PayloadAction<CatalogUpdate>) {
      state.update = action.payload;
    },
    /** Clears the result of the last update. Has no effect while an update runs. */
    dismissUpdateResult(state) {
      if (!isUpdateRunning(state.update)) {
        state.update = initialState.update;
      }
    },
  },
  selectors: { selectCatalog: state => state },
});

export const isUpdateRunning = ({ status }: CatalogUpdate): boolean =>
  status === 'checking' || status === 'downloading';

export const {
  beginStartUp,
  finishStartUp,
  setInstalledCatalog,
  setCatalogUpdate,
  dismissUpdateResult,
} = catalogSlice.actions;
export const { selectCatalog } = catalogSlice.selectors;
