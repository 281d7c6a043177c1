import { useTranslation } from 'react-i18next';

import {
  addFavourite,
  type Favourite,
  removeFavourite,
} from '../../features/favourites/favouritesSlice';
import { useAppDispatch } from '../../features/store/hooks';
import { useToast } from '../../shared/ui/ToastProvider';

/** Returns a function that removes a favourite and offers Undo. */
export const useRemoveFavourite = () => {
  const { t } = useTranslation(['favourites', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return (favourite: Favourite) => {
    dispatch(removeFavourite(favourite.cis));
    showToast({
      message: t('removed'),
      action: { label: t('common:undo'), onPress: () => dispatch(addFavourite(favourite)) },
    });
  };
};
