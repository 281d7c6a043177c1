import StarOff from 'lucide-react-native/icons/star-off';
import { useTranslation } from 'react-i18next';

import type { Favourite } from '../../features/favourites/favouritesSlice';
import { useOpenMedication } from '../../features/navigation/useOpenMedication';
import { SwipeableRow } from '../../shared/ui/SwipeableRow';
import { StoredMedicationRow } from '../medication/StoredMedicationRow';
import { useRemoveFavourite } from './useRemoveFavourite';

type Props = { favourite: Favourite; isSelected: boolean };

export const FavouriteRow = ({ favourite, isSelected }: Props) => {
  const { t } = useTranslation('favourites');
  const openMedication = useOpenMedication();
  const removeFavourite = useRemoveFavourite();
  return (
    <SwipeableRow
      removeIcon={StarOff}
      removeLabel={t('remove')}
      onRemove={() => removeFavourite(favourite)}
      onPress={() => openMedication(favourite.cis)}
    >
      {rowProps => (
        <StoredMedicationRow medication={favourite} isSelected={isSelected} {...rowProps} />
      )}
    </SwipeableRow>
  );
};
