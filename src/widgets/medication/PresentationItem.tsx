import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PresentationRow } from '../../../server/contract/catalogRows';
import { formatCip13 } from '../../features/barcode/formatCip13';
import { useFormatters } from '../../features/localisation/formatters';
import { formatLabel } from '../../features/medication/formatSourceText';
import { joinParts } from '../../shared/joinParts';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';

type Props = { presentation: PresentationRow; isScanned: boolean };

export const PresentationItem = ({ presentation, isScanned }: Props) => {
  const { t } = useTranslation('medication');
  const { formatPrice, formatPercent } = useFormatters();
  const { cip13, label, price_cents, reimbursement_rates } = presentation;
  const isNotSold = presentation.is_marketed === 0;
  const rates = reimbursement_rates
    .split(';')
    .map(rate => formatPercent(Number(rate)))
    .join(t('boxes.rateSeparator'));
  const cost = joinParts([
    price_cents !== null && formatPrice(price_cents),
    reimbursement_rates !== '' && t('boxes.reimbursed', { rates }),
  ]);

  return (
    <View style={styles.item}>
      <AppText isFrench>{formatLabel(label)}</AppText>
      <AppText variant="small" color="textSecondary">
        {formatCip13(cip13)}
      </AppText>
      {cost !== '' && (
        <AppText variant="small" font="medium">
          {cost}
        </AppText>
      )}
      {(isScanned || isNotSold) && (
        <ChipGroup>
          {isScanned && <Chip tone="accent" icon={ScanBarcode} label={t('boxes.scanned')} />}
          {isNotSold && <Chip label={t('boxes.notSold')} />}
        </ChipGroup>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  item: { gap: 2 },
});
