import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pageColumn } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  /** For the first screen of a tab. */
  isLarge?: boolean;
  onBack?: () => void;
  /** Trailing controls. Without a `title`, they receive the whole width. */
  children?: ReactNode;
};

export const ScreenHeader = ({ title, isLarge, onBack, children }: Props) => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} accessibilityLabel={t('back')} onPress={onBack} />}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={isLarge ? 'display' : 'heading'}
          // The header does not scroll, so at the largest text sizes it would cover the content.
          maxFontSizeMultiplier={1.3}
          style={[styles.title, !onBack && styles.leadingTitle]}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    ...pageColumn,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  title: { flex: 1, minWidth: 0 },
  leadingTitle: { marginLeft: 8 },
});
