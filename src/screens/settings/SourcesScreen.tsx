import BookA from 'lucide-react-native/icons/book-a';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Publisher } from '../../../server/contract/catalogRows';
import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { findDatasets } from '../../features/medication/datasets';
import { useBackAction } from '../../features/navigation/useBackAction';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { Notice } from '../../shared/ui/Notice';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { PublisherCard } from '../../widgets/settings/PublisherCard';

export const SourcesScreen = () => {
  const { t } = useTranslation('settings');
  const goBack = useBackAction();
  const database = useCatalogDatabase();
  const datasets = database ? findDatasets(database) : {};
  const listDatasets = (publisher: Publisher) =>
    Object.values(datasets).filter(dataset => dataset.publisher === publisher);
  const coverage =
    datasets.avoidList &&
    t('sources.avoidList.coverage', { count: datasets.avoidList.record_count });

  return (
    <Screen>
      <ScreenHeader title={t('links.Sources')} onBack={goBack} />
      <PageScrollView>
        <AppText color="textSecondary" style={styles.introduction}>
          {t('sources.introduction')}
        </AppText>
        <PublisherCard publisher="bdpm" datasets={listDatasets('bdpm')} />
        <PublisherCard publisher="ansm" datasets={listDatasets('ansm')} />
        <PublisherCard publisher="has" datasets={listDatasets('has')} />
        <PublisherCard publisher="prescrire" datasets={listDatasets('prescrire')}>
          <Notice
            icon={Info}
            tone="warning"
            title={t('sources.avoidList.title')}
            message={[coverage, t('sources.avoidList.message')].filter(Boolean).join(' ')}
          />
        </PublisherCard>
        <Card>
          <CardHeader icon={BookA} title={t('sources.glossary.title')} />
          <AppText>{t('sources.glossary.message')}</AppText>
        </Card>
      </PageScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 8 },
});
