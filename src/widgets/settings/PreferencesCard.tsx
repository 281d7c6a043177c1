import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  selectSettings,
  setLanguage,
  setTheme,
  THEME_PREFERENCES,
} from '../../features/settings/settingsSlice';
import { useLanguage } from '../../features/settings/useLanguage';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Card } from '../../shared/ui/Card';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';

/** Each language has its own name, so that a user who cannot read the current one finds theirs. */
const LANGUAGE_OPTIONS = [
  { value: 'fr', label: 'Français', language: 'fr-FR' },
  { value: 'en', label: 'English', language: 'en-GB' },
] as const;

export const PreferencesCard = () => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { theme } = useAppSelector(selectSettings);
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('theme.title')}
        options={THEME_PREFERENCES.map(value => ({ value, label: t(`theme.${value}`) }))}
        value={theme}
        onChange={value => dispatch(setTheme(value))}
      />
      <SegmentedControl
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={value => dispatch(setLanguage(value))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16 },
});
