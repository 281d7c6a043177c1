import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useOpenMedication } from '../navigation/useOpenMedication';

/** Returns a function that opens the medication of a scanned or typed code, with its box marked. */
export const useOpenScannedBox = () => {
  const { t } = useTranslation('scanner');
  const openMedication = useOpenMedication();
  return ({ cis, cip13 }: { cis: string; cip13: string }) => {
    AccessibilityInfo.announceForAccessibility(t('boxFound'));
    openMedication(cis, { via: 'scan', scannedCip13: cip13 });
  };
};
