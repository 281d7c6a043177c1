import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { metrics } from '../theme/metrics';
import { TextButton } from './TextButton';

type Props = { label: string; children: ReactNode };

/** Secondary content behind a compact toggle. It is not rendered while collapsed. */
export const Disclosure = ({ label, children }: Props) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.container}>
      <TextButton
        label={label}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(metrics.animationDuration)} style={styles.content}>
          {children}
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The toggle's touch target is taller than its text and overlaps the gaps around it.
  container: { marginVertical: -6 },
  content: { gap: 12, paddingBottom: 6 },
});
