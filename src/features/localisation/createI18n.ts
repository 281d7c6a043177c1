// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../settings/settingsSlice';
import { enResources } from './en';
import { frResources } from './fr';

const resources = { en: enResources, fr: frResources satisfies typeof enResources };

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  instance.init({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
};
