import BookA from 'lucide-react-native/icons/book-a';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { AppText } from '../../shared/ui/AppText';
import { IconTile } from '../../shared/ui/IconTile';
import { ListCell } from '../../shared/ui/ListCell';
import { MediaRow } from '../../shared/ui/MediaRow';
import { RowChevron } from '../../shared/ui/RowChevron';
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
            <MediaRow leading={<IconTile icon={icon} />} trailing={<RowChevron />}>
              <AppText font="medium">{t(`links.${name}`)}</AppText>
            </MediaRow>
          </Touchable>
        </ListCell>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingLeft: 20,
    paddingRight: 16,
    paddingVertical: 12,
  },
});
