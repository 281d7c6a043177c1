import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { selectFavourite } from '../../features/favourites/favouritesSlice';
import { starMedication } from '../../features/favourites/starMedication';
import { findMedicationSummary } from '../../features/medication/medicationSummary';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { metrics } from '../../shared/theme/metrics';
import { IconButton } from '../../shared/ui/IconButton';
import { useToast } from '../../shared/ui/ToastProvider';
import { useRemoveFavourite } from './useRemoveFavourite';

type Props = { cis: string };

export const FavouriteButton = ({ cis }: Props) => {
  const { t } = useTranslation(['favourites', 'settings']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const removeFavourite = useRemoveFavourite();
  const database = useCatalogDatabase();
  const favourite = useAppSelector(state => selectFavourite(state, cis));
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // An unlisted medication can leave the favourites, but has no name to be added under.
  if (!favourite && !(database && findMedicationSummary(database, cis))) {
    return null;
  }

  const addToFavourites = () => {
    const isSaved = dispatch(starMedication(cis));
    showToast({ message: t(isSaved ? 'added' : 'settings:unsaved.toast') });
    const halfPulse = { duration: metrics.animationDuration / 2 };
    scale.set(withSequence(withTiming(1.2, halfPulse), withTiming(1, halfPulse)));
  };

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={Star}
        accessibilityLabel={t(favourite ? 'remove' : 'add')}
        color={favourite && 'starOutline'}
        fill={favourite && 'star'}
        onPress={favourite ? () => removeFavourite(favourite) : addToFavourites}
      />
    </Animated.View>
  );
};
