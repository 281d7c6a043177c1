import Archive from 'lucide-react-native/icons/archive';

import { bindUnits } from '../../features/medication/bindUnits';
import { AppText } from '../../shared/ui/AppText';
import { IconTile } from '../../shared/ui/IconTile';
import { MedicationRowLayout, type RowInteractionProps } from './MedicationRowLayout';

type Props = RowInteractionProps & { title: string; subtitle: string; onPress(): void };

/** A stored favourite or history entry for which no catalog row is available. */
export const UnlistedMedicationRow = ({ title, subtitle, ...layoutProps }: Props) => (
  <MedicationRowLayout
    accessibilityLabel={`${title}, ${subtitle}`}
    badge={<IconTile icon={Archive} tone="neutral" size="row" />}
    {...layoutProps}
  >
    <AppText variant="label" color="textSecondary">
      {bindUnits(title)}
    </AppText>
    <AppText variant="small" color="textSecondary">
      {subtitle}
    </AppText>
  </MedicationRowLayout>
);
