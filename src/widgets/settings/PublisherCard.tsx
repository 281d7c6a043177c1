import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DatasetRow, Publisher } from '../../../server/contract/catalogRows';
import { useFormatters } from '../../features/localisation/formatters';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { Divider } from '../../shared/ui/Divider';
import type { IconGlyph } from '../../shared/ui/Icon';
import { TextButton } from '../../shared/ui/TextButton';
import { useOpenUrl } from '../../shared/ui/useOpenUrl';

const PUBLISHERS: Record<Publisher, { icon: IconGlyph; url: string }> = {
  bdpm: { icon: Database, url: 'https://base-donnees-publique.medicaments.gouv.fr' },
  ansm: { icon: ShieldCheck, url: 'https://ansm.sante.fr' },
  has: { icon: Landmark, url: 'https://www.has-sante.fr' },
  prescrire: { icon: Newspaper, url: 'https://www.prescrire.org' },
};

type Props = { publisher: Publisher; datasets: DatasetRow[]; children?: ReactNode };

/** A source's role, the date of each of its datasets, and a link to its website. */
export const PublisherCard = ({ publisher, datasets, children }: Props) => {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDate } = useFormatters();
  const openUrl = useOpenUrl();
  const { icon, url } = PUBLISHERS[publisher];
  const name = t(`common:publisher.${publisher}`);

  return (
    <Card>
      <CardHeader icon={icon} title={name} />
      <AppText>{t(`sources.role.${publisher}`)}</AppText>
      {children}
      <Divider />
      {datasets.map(({ id, updated_at }) => (
        <View key={id} accessible style={styles.dataset}>
          <AppText variant="small">{t(`sources.dataset.${id}`)}</AppText>
          <AppText variant="small" color="textSecondary">
            {formatDate(updated_at)}
          </AppText>
        </View>
      ))}
      <View style={styles.link}>
        <TextButton
          role="link"
          label={t('sources.openWebsite')}
          accessibilityLabel={t('sources.openWebsiteOf', { name })}
          trailingIcon={ExternalLink}
          onPress={() => openUrl(url)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  dataset: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  link: { alignItems: 'flex-start', marginVertical: -10 },
});
