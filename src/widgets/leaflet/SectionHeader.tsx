import Activity from 'lucide-react-native/icons/activity';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Target from 'lucide-react-native/icons/target';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LEAFLET_SECTION_KEYS } from '../../../server/contract/leafletFormat';
import type { DocumentSectionKey } from '../../features/leaflet/leafletDocument';
import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Icon, type IconGlyph } from '../../shared/ui/Icon';
import { IconTile } from '../../shared/ui/IconTile';
import { Touchable } from '../../shared/ui/Touchable';
import { useReaderContext } from './ReaderContext';
import { getRoleStyle } from './readingStyles';

export const SECTION_HEADER_HEIGHT = 64;

// At 320 points wide, "Conservation" fits on a line up to these font sizes.
const MAXIMUM_FONT_SIZE_WITH_ICON = 22;
const MAXIMUM_FONT_SIZE = 29;
const MAXIMUM_CAPTION_SCALE = 1.5;

const SECTION_ICONS: Record<DocumentSectionKey, IconGlyph> = {
  introduction: Info,
  uses: Target,
  precautions: ShieldAlert,
  dosage: Clock,
  sideEffects: Activity,
  storage: Thermometer,
  composition: FlaskConical,
};

type Props = { sectionKey: DocumentSectionKey; hitCount: number; isOpen: boolean; onPress(): void };

export const SectionHeader = ({ sectionKey, hitCount, isOpen, onPress }: Props) => {
  const { t } = useTranslation('leaflet');
  const { colors } = useTheme();
  const { fontSize } = useReaderContext();
  const hasIcon = fontSize * useWindowDimensions().fontScale <= MAXIMUM_FONT_SIZE_WITH_ICON;
  const title = t(`section.${sectionKey}`);
  // The official text refers to its sections by number, as in "voir rubrique 4".
  const sectionNumber = LEAFLET_SECTION_KEYS.findIndex(key => key === sectionKey) + 1;
  const numberLabel = sectionNumber > 0 ? t('sectionNumber', { number: sectionNumber }) : undefined;
  return (
    <Touchable
      accessibilityHint={numberLabel}
      aria-expanded={isOpen}
      aria-label={
        hitCount > 0 ? t('search.sectionWithHits', { section: title, count: hitCount }) : title
      }
      onPress={onPress}
      style={styles.header}
    >
      {hasIcon && <IconTile icon={SECTION_ICONS[sectionKey]} />}
      <View style={styles.titles}>
        {numberLabel !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAXIMUM_CAPTION_SCALE}
          >
            {numberLabel}
          </AppText>
        )}
        <AppText
          font="semiBold"
          maxFontSizeMultiplier={MAXIMUM_FONT_SIZE / fontSize}
          style={getRoleStyle('subheading', fontSize)}
        >
          {title}
        </AppText>
      </View>
      {hitCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.searchHit }]}>
          <AppText
            variant="small"
            font="bold"
            color="onSearchHit"
            maxFontSizeMultiplier={MAXIMUM_CAPTION_SCALE}
          >
            {hitCount}
          </AppText>
        </View>
      )}
      <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="textSecondary" size={20} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: SECTION_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  titles: { flex: 1, marginLeft: 4 },
  badge: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: metrics.pillRadius,
  },
});
