import BookX from 'lucide-react-native/icons/book-x';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import type { LeafletRow } from '../../../server/contract/catalogRows';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { Notice } from '../../shared/ui/Notice';
import { FoldedOfficialText } from '../sources/FoldedOfficialText';
import { SourceFooter } from '../sources/SourceFooter';

type Props = { leaflet: LeafletRow | undefined };

export const UsesCard = ({ leaflet }: Props) => {
  const { t } = useTranslation('medication');
  if (!leaflet) {
    return (
      <Notice
        icon={BookX}
        tone="surface"
        title={t('noLeaflet.title')}
        message={t('noLeaflet.message')}
      />
    );
  }
  if (leaflet.uses_excerpt === '') {
    return null;
  }
  return (
    <Card>
      <CardHeader icon={Target} title={t('uses')} />
      <FoldedOfficialText text={leaflet.uses_excerpt} />
      <SourceFooter publisher="ansm" date={leaflet.updated_at} url={leaflet.source_url} />
    </Card>
  );
};
