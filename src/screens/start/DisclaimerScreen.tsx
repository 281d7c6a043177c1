import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { acceptDisclaimer } from '../../features/settings/settingsSlice';
import { useAppDispatch } from '../../features/store/hooks';
import { metrics, pageColumn } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconTile } from '../../shared/ui/IconTile';
import { Logo } from '../../shared/ui/Logo';
import { MediaRow } from '../../shared/ui/MediaRow';

const STATEMENTS = [
  { key: 'advice', icon: Stethoscope },
  { key: 'independence', icon: Scale },
  { key: 'privacy', icon: Lock },
] as const;

export const DisclaimerScreen = () => {
  const { t } = useTranslation(['home', 'common']);
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const dispatch = useAppDispatch();

  // The button scrolls with the statements, so that large text cannot hide them behind it.
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={{ height: top, backgroundColor: colors.header }} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.hero, { backgroundColor: colors.header }]}>
          <Logo size={96} color="onHeader" />
          <AppText role="heading" variant="display" color="onHeader">
            {t('common:appName')}
          </AppText>
          <AppText color="onHeaderSecondary" isCentered>
            {t('disclaimer.tagline')}
          </AppText>
        </View>
        <View style={[styles.body, { paddingBottom: bottom + metrics.cardPadding }]}>
          {STATEMENTS.map(({ key, icon }) => (
            <MediaRow
              key={key}
              isTopAligned
              leading={<IconTile icon={icon} />}
              style={styles.statement}
            >
              <AppText role="heading" variant="label">
                {t(`disclaimer.${key}.title`)}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {t(`disclaimer.${key}.message`)}
              </AppText>
            </MediaRow>
          ))}
          <Button
            label={t('disclaimer.accept')}
            onPress={() => dispatch(acceptDisclaimer())}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: metrics.cardPadding,
    borderBottomLeftRadius: metrics.cardRadius,
    borderBottomRightRadius: metrics.cardRadius,
  },
  body: { ...pageColumn, maxWidth: 520, gap: 24, paddingTop: 32 },
  statement: { gap: 14, paddingHorizontal: 12 },
  button: { marginTop: 16 },
});
