import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../shared/ui/Notice';

/** Renders nothing when the interface is in French. */
export const FrenchTextNotice = () => {
  const { t, i18n } = useTranslation();
  return i18n.language === 'fr' ? null : (
    <Notice icon={Languages} title={t('frenchText.title')} message={t('frenchText.message')} />
  );
};
