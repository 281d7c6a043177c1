import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SubstanceRow } from '../../../server/contract/catalogRows';
import { bindUnits } from '../../features/medication/bindUnits';
import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { joinParts } from '../../shared/joinParts';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { CardHeader } from '../../shared/ui/CardHeader';
import { FoldedList } from '../../shared/ui/FoldedList';
import { DatasetFooter } from '../sources/DatasetFooter';

type Props = { detail: MedicationDetail };

export const SubstancesCard = ({ detail }: Props) => {
  const { t } = useTranslation('medication');
  const { substances } = detail;
  if (substances.length === 0) {
    return null;
  }
  const hasSeveralComponents = new Set(substances.map(({ component }) => component)).size > 1;

  // Each strength stays beside its own name: a salt weighs more than its active part.
  const renderSubstance = (substance: SubstanceRow) => {
    const { name, strength, moiety_name, moiety_strength, strength_reference } = substance;
    // The source's phrase is French in both languages, so its preposition is too.
    const quantityBasis = joinParts([
      hasSeveralComponents && substance.component,
      strength_reference && `pour ${strength_reference}`,
    ]);
    const salt = moiety_name && t('substances.salt', { salt: joinParts([name, strength]) });
    return (
      <View key={substance.position} style={styles.substance}>
        <AppText font="medium" isFrench>
          {bindUnits(joinParts(moiety_name ? [moiety_name, moiety_strength] : [name, strength]))}
        </AppText>
        {[quantityBasis, salt].filter(Boolean).map(line => (
          <AppText
            key={line}
            variant="small"
            color="textSecondary"
            isFrench={line === quantityBasis}
          >
            {bindUnits(line)}
          </AppText>
        ))}
      </View>
    );
  };

  return (
    <Card>
      <CardHeader icon={FlaskConical} title={t('substances.title', { count: substances.length })} />
      <FoldedList visibleCount={4} getMoreLabel={count => t('substances.more', { count })}>
        {substances.map(renderSubstance)}
      </FoldedList>
      <DatasetFooter dataset={detail.datasets.composition} url={detail.facts.source_url} />
    </Card>
  );
};

const styles = StyleSheet.create({
  substance: { gap: 2 },
});
