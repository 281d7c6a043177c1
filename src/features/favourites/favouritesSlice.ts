import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import { createListFormat } from '../storage/storedDocument';

const favouriteSchema = z.object({
  cis: z.string(),
  name: z.string(),
  form: z.string(),
  addedAt: z.iso.datetime(),
  /** The alerts that existed when the favourite was added, or that Home has announced. */
  knownAlertIds: z.array(z.string()),
});

export type Favourite = z.infer<typeof favouriteSchema>;

export const favouritesFormat = createListFormat('favourites', favouriteSchema);

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: [] as Favourite[],
  reducers: {
    addFavourite(favourites, { payload }: PayloadAction<Favourite>) {
      if (!favourites.some(({ cis }) => cis === payload.cis)) {
        favourites.push(payload);
      }
    },
    removeFavourite: (favourites, action: PayloadAction<string>) =>
      favourites.filter(({ cis }) => cis !== action.payload),
    setKnownAlerts(favourites, { payload }: PayloadAction<{ cis: string; alertIds: string[] }>) {
      const favourite = favourites.find(({ cis }) => cis === payload.cis);
      if (favourite) {
        favourite.knownAlertIds = payload.alertIds;
      }
    },
  },
  selectors: {
    selectFavourites: favourites => favourites,
    selectFavourite: (favourites, cis: string) =>
      favourites.find(favourite => favourite.cis === cis),
  },
});

export const { addFavourite, removeFavourite, setKnownAlerts } = favouritesSlice.actions;
export const { selectFavourites, selectFavourite } = favouritesSlice.selectors;
