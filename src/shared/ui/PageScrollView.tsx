import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { metrics } from '../theme/metrics';
import { usePageContentStyle } from './usePageContentStyle';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scrolling column of cards. */
export const PageScrollView = ({ contentContainerStyle, ...scrollViewProps }: Props) => {
  const pageContentStyle = usePageContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageContentStyle, styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: metrics.cardGap },
});
