import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';

type Props = { isInAlert?: boolean };

export const DoNotStopAdvice = ({ isInAlert }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.advice, { backgroundColor: isInAlert ? colors.surface : colors.surfaceMuted }]}
    >
      <Icon glyph={Stethoscope} color={isInAlert ? 'danger' : 'accent'} />
      <AppText variant="small" font={isInAlert ? 'semiBold' : 'medium'}>
        {t('doNotStopAlone')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: metrics.innerRadius,
  },
});
