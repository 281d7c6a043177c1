import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { useBackAction } from '../../features/navigation/useBackAction';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';

const STATEMENTS = [
  { key: 'advice', icon: Stethoscope },
  { key: 'independence', icon: Scale },
  { key: 'free', icon: Gift },
  { key: 'privacy', icon: Lock },
  { key: 'server', icon: Server },
] as const;

export const AboutScreen = () => {
  const { t } = useTranslation('settings');
  const goBack = useBackAction();
  return (
    <Screen>
      <ScreenHeader title={t('links.About')} onBack={goBack} />
      <PageScrollView>
        {STATEMENTS.map(({ key, icon }) => (
          <Card key={key}>
            <CardHeader icon={icon} title={t(`about.${key}.title`)} />
            <AppText>{t(`about.${key}.message`)}</AppText>
          </Card>
        ))}
      </PageScrollView>
    </Screen>
  );
};
