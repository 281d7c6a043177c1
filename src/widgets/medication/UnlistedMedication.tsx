import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { selectFavourite } from '../../features/favourites/favouritesSlice';
import { selectHistory } from '../../features/history/historySlice';
import { bindUnits } from '../../features/medication/bindUnits';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { useAppSelector } from '../../features/store/hooks';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { MessageScreen } from '../layout/MessageScreen';

type Props = { cis: string };

/** The detail of a stored medication that has left the catalog. */
export const UnlistedMedication = ({ cis }: Props) => {
  const { t } = useTranslation(['medication', 'common']);
  const openRoute = useOpenRoute();
  const storedName = useAppSelector(
    state =>
      (selectFavourite(state, cis) ?? selectHistory(state).find(entry => entry.cis === cis))?.name,
  );
  return (
    <MessageScreen
      title={storedName && bindUnits(storedName)}
      action={<FavouriteButton cis={cis} />}
    >
      <EmptyState
        icon={Archive}
        tone="neutral"
        title={t('common:noLongerListed')}
        message={t('unlisted.message')}
      >
        <Button
          variant="secondary"
          label={t('unlisted.search')}
          onPress={() => openRoute({ name: 'Search' })}
        />
      </EmptyState>
    </MessageScreen>
  );
};
