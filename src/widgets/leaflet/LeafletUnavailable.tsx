import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { LeafletFailure } from '../../features/leaflet/loadLeaflet';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { useOpenUrl } from '../../shared/ui/useOpenUrl';

const FAILURE_ICONS = { offline: WifiOff, serverError: CloudOff, noLeaflet: FileX };

type Props = { failure: LeafletFailure; originalUrl: string | undefined; onRetry(): void };

export const LeafletUnavailable = ({ failure, originalUrl, onRetry }: Props) => {
  const { t } = useTranslation(['leaflet', 'common']);
  const openUrl = useOpenUrl();
  return (
    <PageScrollView>
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        title={t(`${failure}.title`)}
        message={t(`${failure}.message`)}
      >
        {failure !== 'noLeaflet' && <Button label={t('common:retry')} onPress={onRetry} />}
        {failure !== 'offline' && originalUrl !== undefined && (
          <Button
            label={t('common:openOriginal')}
            icon={ExternalLink}
            variant={failure === 'noLeaflet' ? 'primary' : 'secondary'}
            onPress={() => openUrl(originalUrl)}
          />
        )}
      </EmptyState>
    </PageScrollView>
  );
};
