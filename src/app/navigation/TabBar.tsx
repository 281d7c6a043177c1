import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabName } from '../../features/navigation/routes';
import { useSplitLayout } from '../../features/navigation/useSplitLayout';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { useWindowInsets } from '../../shared/ui/CoveredEdges';
import { Icon, type IconGlyph } from '../../shared/ui/Icon';
import { Logo } from '../../shared/ui/Logo';
import { Touchable } from '../../shared/ui/Touchable';

const TABS: { name: TabName; icon: IconGlyph }[] = [
  { name: 'HomeTab', icon: House },
  { name: 'HistoryTab', icon: History },
  { name: 'FavouritesTab', icon: Star },
];

type Props = { activeTabName: TabName; onSelect(tabName: TabName): void };

export const TabBar = ({ activeTabName, onSelect }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasRail } = useSplitLayout();
  const insets = useWindowInsets();
  const placement = hasRail
    ? [styles.rail, { paddingTop: insets.top + 12, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom, borderColor: colors.border }];

  return (
    <View style={[placement, { backgroundColor: colors.surface }]}>
      {hasRail && <Logo size={40} color="logo" />}
      <View role="tablist" style={hasRail ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeTabName;
          const color = isActive ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              style={[styles.tab, !hasRail && styles.barTab]}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isActive ? colors.accentTint : colors.surface },
                ]}
              >
                <Icon glyph={icon} color={color} />
              </View>
              <AppText
                variant="caption"
                font={isActive ? 'semiBold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={1.3}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  barTabs: { width: '100%', maxWidth: 520, flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { alignItems: 'center', gap: 12 },
  railTabs: { minWidth: 92, gap: 8, paddingHorizontal: 6 },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  indicator: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: 15 },
});
