import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './ToastProvider';

/** Returns a function that opens a page in the external browser and reports a failure. */
export const useOpenUrl = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    (url: string) => {
      Linking.openURL(url).catch(() => showToast({ message: t('linkFailed') }));
    },
    [showToast, t],
  );
};
