import BookDashed from 'lucide-react-native/icons/book-dashed';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeafletRow } from '../../../server/contract/catalogRows';
import { bindUnits } from '../../features/medication/bindUnits';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { Notice } from '../../shared/ui/Notice';
import { SourceFooter } from '../sources/SourceFooter';

const BULLET = '• ';

type Props = { leaflet: LeafletRow | undefined };

export const UsesCard = ({ leaflet }: Props) => {
  const { t } = useTranslation('medication');
  if (!leaflet) {
    return (
      <Notice icon={BookDashed} title={t('noLeaflet.title')} message={t('noLeaflet.message')} />
    );
  }
  if (leaflet.uses_excerpt === '') {
    return null;
  }
  return (
    <Card>
      <CardHeader icon={Target} title={t('uses')} />
      <View style={styles.paragraphs}>
        {leaflet.uses_excerpt.split('\n').map((line, index) => (
          <View key={index} style={styles.paragraph}>
            {line.startsWith(BULLET) && (
              <AppText aria-hidden color="accent" style={styles.bullet}>
                {BULLET}
              </AppText>
            )}
            <AppText isFrench>
              {bindUnits(line.startsWith(BULLET) ? line.slice(BULLET.length) : line)}
            </AppText>
          </View>
        ))}
      </View>
      <SourceFooter publisher="ansm" date={leaflet.updated_at} url={leaflet.source_url} />
    </Card>
  );
};

const styles = StyleSheet.create({
  paragraphs: { gap: 8 },
  paragraph: { flexDirection: 'row', gap: 4 },
  bullet: { flexShrink: 0 },
});
