import { useTranslation } from 'react-i18next';

import type { ScanFailure } from '../../features/scanner/useScanner';

/** Returns a function that gives the title and explanation of a failed read. */
export const useFailureText = () => {
  const { t } = useTranslation('scanner');
  return (failure: ScanFailure): { title: string; message: string } => {
    switch (failure.kind) {
      case 'notFound':
        return { title: t('notFound', { code: failure.code }), message: t('notFoundDetail') };
      case 'invalidCheckDigit':
        return { title: t('unreadable'), message: t('notFound', { code: failure.code }) };
      case 'otherProduct':
        return { title: t('otherProduct'), message: t('otherProductDetail') };
      case 'unreadable':
        return { title: t('unreadable'), message: t('unreadableDetail') };
    }
  };
};
