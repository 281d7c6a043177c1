import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../features/localisation/formatters';
import { Notice } from '../../shared/ui/Notice';
import { TextButton } from '../../shared/ui/TextButton';

type Props = { status: 'refreshing' | 'outdated'; updatedAt: string; onRetry(): void };

export const OldCopyNotice = ({ status, updatedAt, onRetry }: Props) => {
  const { t } = useTranslation(['leaflet', 'common']);
  const { formatDate } = useFormatters();
  return (
    <Notice
      icon={ClockAlert}
      tone={status === 'outdated' ? 'warning' : 'accent'}
      title={t(`${status}.title`)}
      message={t(`${status}.message`, { date: formatDate(updatedAt) })}
    >
      {status === 'outdated' && (
        <TextButton
          label={t('common:retry')}
          color="warning"
          trailingIcon={RotateCw}
          onPress={onRetry}
        />
      )}
    </Notice>
  );
};
