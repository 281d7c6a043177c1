import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLeaflet } from '../../features/leaflet/useLeaflet';
import { bindUnits } from '../../features/medication/bindUnits';
import type { ScreenProps } from '../../features/navigation/routes';
import { useBackAction } from '../../features/navigation/useBackAction';
import { AppText } from '../../shared/ui/AppText';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { LeafletReader } from '../../widgets/leaflet/LeafletReader';
import { LeafletSkeleton } from '../../widgets/leaflet/LeafletSkeleton';
import { LeafletUnavailable } from '../../widgets/leaflet/LeafletUnavailable';
import { OldCopyNotice } from '../../widgets/leaflet/OldCopyNotice';
import { TextSizeControl } from '../../widgets/leaflet/TextSizeControl';

// The header does not scroll and a name is never cut, so a longer name scrolls with the page.
const MAXIMUM_HEADER_NAME_LENGTH = 48;

const LeafletPage = ({ cis }: { cis: string }) => {
  const { t } = useTranslation('leaflet');
  const { listing, state, retryLoad } = useLeaflet(cis);
  const name = listing && bindUnits(listing.title);
  const isNameInHeader = name !== undefined && name.length <= MAXIMUM_HEADER_NAME_LENGTH;
  const title = isNameInHeader ? t('titleWithName', { name }) : t('title');

  const renderContent = () => {
    if ('leaflet' in state) {
      const { status, leaflet } = state;
      // A refetch can replace the text and keep the date.
      const readerKey = `${leaflet.updatedAt} ${status === 'current'}`;
      return (
        <LeafletReader key={readerKey} leaflet={leaflet}>
          {!isNameInHeader && (
            <AppText isFrench variant="label" style={styles.name}>
              {name}
            </AppText>
          )}
          {status !== 'current' && (
            <OldCopyNotice status={status} updatedAt={leaflet.updatedAt} onRetry={retryLoad} />
          )}
        </LeafletReader>
      );
    }
    return state.status === 'loading' ? (
      <LeafletSkeleton />
    ) : (
      <LeafletUnavailable
        failure={state.status}
        originalUrl={listing?.originalUrl}
        onRetry={retryLoad}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader title={title} onBack={useBackAction()}>
        {('leaflet' in state || state.status === 'loading') && <TextSizeControl />}
      </ScreenHeader>
      {renderContent()}
    </Screen>
  );
};

// The key prevents one medication's leaflet from showing under another's name.
export const LeafletScreen = ({ route: { params } }: ScreenProps<'Leaflet'>) => (
  <LeafletPage key={params.cis} cis={params.cis} />
);

const styles = StyleSheet.create({
  name: { paddingHorizontal: 16, paddingVertical: 4 },
});
