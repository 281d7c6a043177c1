import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../shared/ui/TextButton';
import { useOpenUrl } from '../../shared/ui/useOpenUrl';

type Props = { sourceName: string; url: string };

export const OriginalLink = ({ sourceName, url }: Props) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <TextButton
      role="link"
      label={t('openOriginal')}
      accessibilityLabel={t('openOriginalFrom', { source: sourceName })}
      trailingIcon={ExternalLink}
      onPress={() => openUrl(url)}
    />
  );
};
