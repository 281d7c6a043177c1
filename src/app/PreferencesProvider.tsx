import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';

import { createI18n } from '../features/localisation/createI18n';
import { selectSettings } from '../features/settings/settingsSlice';
import { useLanguage } from '../features/settings/useLanguage';
import { useAppSelector } from '../features/store/hooks';
import { useServices } from '../shared/services/ServicesContext';
import { darkTheme, lightTheme, ThemeContext } from '../shared/theme/ThemeContext';

type Props = { children: ReactNode };

/** Applies the theme and language settings to `children`. */
export const PreferencesProvider = ({ children }: Props) => {
  const services = useServices();
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);

  const themePreference = useAppSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => services.setSystemControlsTheme(themePreference), [services, themePreference]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
      </ThemeContext>
    </I18nextProvider>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
