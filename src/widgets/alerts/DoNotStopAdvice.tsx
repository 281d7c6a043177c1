import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { MediaRow } from '../../shared/ui/MediaRow';

type Props = { isInAlert?: boolean };

export const DoNotStopAdvice = ({ isInAlert }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <MediaRow
      leading={<Icon glyph={Stethoscope} color={isInAlert ? 'danger' : 'accent'} />}
      style={[styles.advice, { backgroundColor: isInAlert ? colors.surface : colors.surfaceMuted }]}
    >
      <AppText variant="small" font={isInAlert ? 'semiBold' : 'medium'}>
        {t('doNotStopAlone')}
      </AppText>
    </MediaRow>
  );
};

const styles = StyleSheet.create({
  advice: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: metrics.innerRadius,
  },
});
