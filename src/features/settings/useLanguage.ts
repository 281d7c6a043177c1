import { useServices } from '../../shared/services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { type Language, LANGUAGES, selectSettings } from './settingsSlice';

const isSupportedLanguage = (code: string): code is Language =>
  LANGUAGES.some(language => language === code);

/** Returns the chosen language, else the first supported system language, else English. */
export const useLanguage = (): Language => {
  const services = useServices();
  const chosenLanguage = useAppSelector(state => selectSettings(state).language);
  return chosenLanguage ?? services.getSystemLanguages().find(isSupportedLanguage) ?? 'en';
};
