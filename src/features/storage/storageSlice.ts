import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = {
  /** Some user data exists only in memory. */
  hasUnsavedChanges: false,
  /** Some user data failed validation at launch. */
  hasDamagedData: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setHasUnsavedChanges(state, action: PayloadAction<boolean>) {
      state.hasUnsavedChanges = action.payload;
    },
    dismissDamagedData(state) {
      state.hasDamagedData = false;
    },
  },
  selectors: { selectStorageStatus: state => state },
});

export const { setHasUnsavedChanges, dismissDamagedData } = storageSlice.actions;
export const { selectStorageStatus } = storageSlice.selectors;
