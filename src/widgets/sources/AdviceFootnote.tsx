import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../shared/ui/AppText';

export const AdviceFootnote = () => {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary" isCentered style={styles.footnote}>
      {t('notMedicalAdvice')}
    </AppText>
  );
};

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 20, paddingTop: 4 },
});
