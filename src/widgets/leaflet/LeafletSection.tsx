import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { DocumentSection } from '../../features/leaflet/leafletDocument';
import { metrics } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { TextButton } from '../../shared/ui/TextButton';
import type { HitProps } from './blockProps';
import { LeafletBlocks } from './LeafletBlocks';
import { SectionHeader } from './SectionHeader';

type Props = HitProps & {
  section: DocumentSection;
  width: number;
  isOpen: boolean;
  onToggle(): void;
  revealSection(view: View): void;
};

export const LeafletSection = ({
  section,
  width,
  isOpen,
  onToggle,
  revealSection,
  ...hitProps
}: Props) => {
  const { t } = useTranslation('leaflet');
  const viewRef = useRef<View>(null);
  const isRevealPendingRef = useRef(false);
  const hitCount = hitProps.hits.length;

  const toggleSection = ({ shouldReveal }: { shouldReveal: boolean }) => {
    isRevealPendingRef.current = shouldReveal;
    onToggle();
  };

  // Scrolling waits for the new height, because the content may not be long enough before.
  const handleLayout = () => {
    if (isRevealPendingRef.current && viewRef.current) {
      isRevealPendingRef.current = false;
      revealSection(viewRef.current);
    }
  };

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      <Card style={styles.card}>
        <SectionHeader
          sectionKey={section.key}
          hitCount={hitCount}
          isOpen={isOpen}
          // A section with hits scrolls to its first hit instead.
          onPress={() => toggleSection({ shouldReveal: !isOpen && hitCount === 0 })}
        />
        {isOpen && (
          <Animated.View entering={FadeIn.duration(metrics.animationDuration)} style={styles.body}>
            {section.blocks.length === 0 && (
              <AppText color="textSecondary">{t('emptySection')}</AppText>
            )}
            <LeafletBlocks
              blocks={section.blocks}
              width={width - 2 * metrics.cardPadding}
              {...hitProps}
            />
            <Divider style={styles.divider} />
            <View style={styles.footer}>
              <TextButton
                label={t('closeSection')}
                trailingIcon={ChevronUp}
                onPress={() => toggleSection({ shouldReveal: true })}
              />
            </View>
          </Animated.View>
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { paddingHorizontal: metrics.cardPadding, paddingTop: 2 },
  divider: { marginTop: 16 },
  footer: { alignItems: 'center', paddingVertical: 2 },
});
