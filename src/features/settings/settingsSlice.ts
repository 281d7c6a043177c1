import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import type { DocumentFormat } from '../storage/storedDocument';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['fr', 'en'] as const;
export const LEAFLET_TEXT_SCALES: readonly number[] = [1, 1.15, 1.3, 1.5];

export type Language = (typeof LANGUAGES)[number];

const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  /** Null follows the system language. */
  language: z.nullable(z.enum(LANGUAGES)),
  disclaimerAccepted: z.boolean(),
  leafletTextScale: z.literal(LEAFLET_TEXT_SCALES),
});

export type Settings = z.infer<typeof settingsSchema>;

const defaultSettings: Settings = {
  theme: 'system',
  language: null,
  disclaimerAccepted: false,
  leafletTextScale: 1,
};

const { shape } = settingsSchema;
const recoverySchema = z.object({
  theme: z.catch(shape.theme, defaultSettings.theme),
  language: z.catch(shape.language, defaultSettings.language),
  disclaimerAccepted: z.catch(shape.disclaimerAccepted, defaultSettings.disclaimerAccepted),
  leafletTextScale: z.catch(shape.leafletTextScale, defaultSettings.leafletTextScale),
});

export const settingsFormat: DocumentFormat<Settings> = {
  name: 'settings',
  migrations: [],
  schema: settingsSchema,
  recoverValue: data => recoverySchema.safeParse(data).data ?? defaultSettings,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    setTheme(settings, action: PayloadAction<Settings['theme']>) {
      settings.theme = action.payload;
    },
    setLanguage(settings, action: PayloadAction<Settings['language']>) {
      settings.language = action.payload;
    },
    acceptDisclaimer(settings) {
      settings.disclaimerAccepted = true;
    },
    setLeafletTextScale(settings, action: PayloadAction<number>) {
      settings.leafletTextScale = action.payload;
    },
  },
  selectors: { selectSettings: settings => settings },
});

export const { setTheme, setLanguage, acceptDisclaimer, setLeafletTextScale } =
  settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
