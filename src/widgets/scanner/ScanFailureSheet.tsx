import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { type RouteTarget, useOpenRoute } from '../../features/navigation/useOpenRoute';
import type { ScanFailure } from '../../features/scanner/useScanner';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { useFailureText } from './useFailureText';

type Props = { failure: ScanFailure; onClose(): void };

export const ScanFailureSheet = ({ failure, onClose }: Props) => {
  const { t } = useTranslation('scanner');
  const openRoute = useOpenRoute();
  const { title, message } = useFailureText()(failure);
  const isMisread = failure.kind === 'unreadable' || failure.kind === 'invalidCheckDigit';

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const closeAndOpen = (target: RouteTarget) => {
    onClose();
    openRoute(target);
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      icon={isMisread ? ScanLine : PackageSearch}
      tone="warning"
    >
      <AppText color="textSecondary">{message}</AppText>
      {isMisread ? (
        <>
          <Button label={t('scanAgain')} onPress={onClose} />
          <Button
            variant="secondary"
            label={t('typeCode')}
            onPress={() => closeAndOpen({ name: 'CodeEntry' })}
          />
          <Button
            variant="text"
            label={t('searchByName')}
            onPress={() => closeAndOpen({ name: 'Search' })}
          />
        </>
      ) : (
        <>
          <Button label={t('searchByName')} onPress={() => closeAndOpen({ name: 'Search' })} />
          <Button variant="secondary" label={t('scanAgain')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
};
