import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { Button } from '../../shared/ui/Button';
import { useOpenUrl } from '../../shared/ui/useOpenUrl';

type Props = { detail: MedicationDetail };

export const LeafletButton = ({ detail: { leaflet, facts } }: Props) => {
  const { t } = useTranslation('medication');
  const openRoute = useOpenRoute();
  const openUrl = useOpenUrl();
  return leaflet ? (
    <Button
      icon={BookOpen}
      label={t('readLeaflet')}
      onPress={() => openRoute({ name: 'Leaflet', params: { cis: leaflet.cis } })}
    />
  ) : (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={t('noLeaflet.openOfficialPage')}
      onPress={() => openUrl(facts.source_url)}
    />
  );
};
