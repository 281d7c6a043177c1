import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/ui/EmptyState';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';
import { AdviceFootnote } from '../../widgets/sources/AdviceFootnote';

/** The detail pane of the split layout, while no medication is selected. */
export const EmptyPaneScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageScrollView>
        <EmptyState icon={Pill} title={t('emptyPane.title')} message={t('emptyPane.message')} />
        <AdviceFootnote />
      </PageScrollView>
    </Screen>
  );
};
