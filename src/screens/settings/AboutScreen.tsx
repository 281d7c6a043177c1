import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { useBackAction } from '../../features/navigation/useBackAction';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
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
  const openRoute = useOpenRoute();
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
        <Button
          variant="secondary"
          icon={Landmark}
          label={t('links.Sources')}
          onPress={() => openRoute({ name: 'Sources' })}
        />
      </PageScrollView>
    </Screen>
  );
};
