import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';

/** Replaces the app after a render error. Resetting remounts the navigators and keeps the store. */
export const RecoveryScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageScrollView>
        <EmptyState icon={LifeBuoy} title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
        </EmptyState>
      </PageScrollView>
    </Screen>
  );
};
