import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { useOpenUrl } from '../../shared/ui/useOpenUrl';

type Props = { url: string };

export const IllustrationLink = ({ url }: Props) => {
  const { t } = useTranslation('leaflet');
  const { colors } = useTheme();
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      onPress={() => openUrl(url)}
      style={[styles.link, { backgroundColor: colors.accentTint }]}
    >
      <Icon glyph={ImageIcon} color="accent" size={20} />
      <AppText variant="small" font="semiBold" color="accent">
        {t('illustration')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
  },
});
