import Layers from 'lucide-react-native/icons/layers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { findSharedSubstances } from '../../features/cabinet/findSharedSubstances';
import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import type { Favourite } from '../../features/favourites/favouritesSlice';
import { bindUnits } from '../../features/medication/bindUnits';
import { Notice } from '../../shared/ui/Notice';

type Props = { favourites: Favourite[]; noticeStyle: StyleProp<ViewStyle> };

/** Adds the form to a name that another favourite also has. */
const getDistinctName = ({ cis, name, form }: Favourite, _index: number, group: Favourite[]) =>
  bindUnits(
    group.some(other => other.name === name && other.cis !== cis) ? `${name} (${form})` : name,
  );

export const SharedSubstanceNotices = ({ favourites, noticeStyle }: Props) => {
  const { t } = useTranslation('favourites');
  const database = useCatalogDatabase();
  const groups = useMemo(
    () => (database ? findSharedSubstances(database, favourites) : []),
    [database, favourites],
  );

  // Hermes has no Intl.ListFormat.
  const formatList = (items: string[]) =>
    [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(t('listConjunction'));

  return groups.map(({ substanceNames, medications }) => (
    <View key={substanceNames.join()} style={noticeStyle}>
      <Notice
        icon={Layers}
        tone="warning"
        title={t('sharedSubstance.title', {
          count: substanceNames.length,
          favouriteCount: medications.length,
          substances: formatList(substanceNames),
        })}
        message={t('sharedSubstance.message', {
          names: formatList(medications.map(getDistinctName)),
        })}
      />
    </View>
  ));
};
