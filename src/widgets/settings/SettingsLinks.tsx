import BookA from 'lucide-react-native/icons/book-a';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { IconTile } from '../../shared/ui/IconTile';
import { ListCell } from '../../shared/ui/ListCell';
import { Touchable } from '../../shared/ui/Touchable';

const LINKS = [
  { name: 'Glossary', icon: BookA },
  { name: 'Sources', icon: Landmark },
  { name: 'About', icon: Info },
] as const;

export const SettingsLinks = () => {
  const { t } = useTranslation('settings');
  const openRoute = useOpenRoute();
  return (
    <View>
      {LINKS.map(({ name, icon }, index) => (
        <ListCell key={name} index={index} cellCount={LINKS.length}>
          <Touchable onPress={() => openRoute({ name })} style={styles.row}>
            <IconTile icon={icon} />
            <AppText font="medium" style={styles.label}>
              {t(`links.${name}`)}
            </AppText>
            <Icon glyph={ChevronRight} color="textSecondary" size={20} />
          </Touchable>
        </ListCell>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 20,
    paddingRight: 16,
    paddingVertical: 12,
  },
  label: { flex: 1 },
});
