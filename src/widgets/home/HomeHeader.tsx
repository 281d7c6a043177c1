import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { metrics, pageColumn } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { IconButton } from '../../shared/ui/IconButton';
import { Logo } from '../../shared/ui/Logo';
import { Touchable } from '../../shared/ui/Touchable';

/** The height of the header's lower part, which the first card covers. */
export const HEADER_OVERLAP = 48;

type Props = { isSearchEnabled: boolean };

export const HomeHeader = ({ isSearchEnabled }: Props) => {
  const { t } = useTranslation(['home', 'common', 'search']);
  const { colors } = useTheme();
  const openRoute = useOpenRoute();
  return (
    <View style={[styles.header, { backgroundColor: colors.header }]}>
      <View style={styles.content}>
        <View style={styles.brandRow}>
          <Logo size={36} color="onHeader" />
          <AppText
            variant="title"
            color="onHeader"
            maxFontSizeMultiplier={1.3}
            style={styles.brand}
          >
            {t('common:appName')}
          </AppText>
          <IconButton
            icon={Settings}
            color="onHeader"
            background="overlayControl"
            accessibilityLabel={t('settings')}
            onPress={() => openRoute({ name: 'Settings' })}
          />
        </View>
        <AppText
          role="heading"
          variant="display"
          color="onHeader"
          // At the largest text sizes, the header would push the Scan button off the screen.
          maxFontSizeMultiplier={1.15}
          style={styles.question}
        >
          {t('question')}
        </AppText>
        <Touchable
          aria-label={t('search')}
          disabled={!isSearchEnabled}
          onPress={() => openRoute({ name: 'Search' })}
        >
          <FieldFrame icon={Search}>
            <AppText color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.placeholder}>
              {t('search:placeholder')}
            </AppText>
          </FieldFrame>
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingBottom: HEADER_OVERLAP + 16,
    borderBottomLeftRadius: metrics.cardRadius,
    borderBottomRightRadius: metrics.cardRadius,
  },
  content: { ...pageColumn, gap: 14, paddingTop: 8 },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 6 },
  brand: { flex: 1 },
  question: { paddingHorizontal: 8 },
  placeholder: { paddingHorizontal: 10, paddingVertical: 8 },
});
