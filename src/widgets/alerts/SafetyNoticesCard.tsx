import ExternalLink from 'lucide-react-native/icons/external-link';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../features/localisation/formatters';
import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { filterCurrentNotices } from '../../features/medication/officialNotices';
import { metrics } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { FoldedList } from '../../shared/ui/FoldedList';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';
import { useOpenUrl } from '../../shared/ui/useOpenUrl';
import { DatasetFooter } from '../sources/DatasetFooter';

type Props = { detail: MedicationDetail };

/** A quarter of all medications have a notice, so this list must not look like an emergency. */
export const SafetyNoticesCard = ({ detail }: Props) => {
  const { t } = useTranslation('medication');
  const { formatDate } = useFormatters();
  const openUrl = useOpenUrl();
  const notices = filterCurrentNotices(detail.safetyNotices);
  if (notices.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader icon={Newspaper} title={t('safetyNotices.title')} />
      <FoldedList visibleCount={2} getMoreLabel={count => t('safetyNotices.more', { count })}>
        {notices.map((notice, index) => (
          <Touchable
            key={index}
            role="link"
            onPress={() => openUrl(notice.source_url)}
            style={styles.notice}
          >
            <View style={styles.texts}>
              <AppText variant="small" font="medium" isFrench>
                {notice.title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatDate(notice.start_date)}
              </AppText>
            </View>
            <Icon glyph={ExternalLink} color="accent" size={16} />
          </Touchable>
        ))}
      </FoldedList>
      <DatasetFooter dataset={detail.datasets.safetyNotices} url={detail.facts.source_url} />
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { minHeight: metrics.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
