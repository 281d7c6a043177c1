import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Publisher } from '../../../server/contract/catalogRows';
import { useFormatters } from '../../features/localisation/formatters';
import { AppText } from '../../shared/ui/AppText';
import { Divider } from '../../shared/ui/Divider';
import { OriginalLink } from './OriginalLink';

type Props = {
  publisher: Publisher;
  /** The source's own date, YYYY-MM-DD. */
  date: string;
  url: string;
  /** An evaluation's date is that of the opinion, not of an update. */
  dateKind?: 'updatedOn' | 'evaluatedOn';
  hasDivider?: boolean;
};

/** The source, date and link that end every block of official information. */
export const SourceFooter = ({
  publisher,
  date,
  url,
  dateKind = 'updatedOn',
  hasDivider = true,
}: Props) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sourceName = t(`publisher.${publisher}`);
  return (
    <View style={styles.container}>
      {hasDivider && <Divider style={styles.divider} />}
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.source}>
          {sourceName}
          {'\n'}
          {t(dateKind, { date: formatDate(date) })}
        </AppText>
        <OriginalLink sourceName={sourceName} url={url} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginBottom: -6 },
  divider: { marginBottom: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  source: { flexGrow: 1, flexBasis: 150, paddingVertical: 6 },
});
