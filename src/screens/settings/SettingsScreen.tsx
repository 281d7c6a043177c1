import { useTranslation } from 'react-i18next';

import { useBackAction } from '../../features/navigation/useBackAction';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { CatalogUpdateCard } from '../../widgets/settings/CatalogUpdateCard';
import { PreferencesCard } from '../../widgets/settings/PreferencesCard';
import { SettingsLinks } from '../../widgets/settings/SettingsLinks';
import { AdviceFootnote } from '../../widgets/sources/AdviceFootnote';
import { StorageNotices } from '../../widgets/storage/StorageNotices';

export const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const goBack = useBackAction();
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={goBack} />
      <PageScrollView>
        <StorageNotices />
        <PreferencesCard />
        <CatalogUpdateCard />
        <SettingsLinks />
        <AdviceFootnote />
      </PageScrollView>
    </Screen>
  );
};
