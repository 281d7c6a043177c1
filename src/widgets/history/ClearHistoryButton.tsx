import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clearHistory } from '../../features/history/historyRemoval';
import { useAppDispatch } from '../../features/store/hooks';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { Sheet } from '../../shared/ui/Sheet';
import { TextButton } from '../../shared/ui/TextButton';
import { useToast } from '../../shared/ui/ToastProvider';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';

type Props = { isVisible: boolean };

/** Stays mounted while hidden, so that its sheet closes normally once the history is empty. */
export const ClearHistoryButton = ({ isVisible }: Props) => {
  const { t } = useTranslation(['history', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);

  const confirmClearing = () => {
    closeSheet();
    dispatch(clearHistory()).then(
      () => showToast({ message: t('clear.done') }),
      () => showToast({ message: t('clear.failed') }),
    );
  };

  return (
    <View style={styles.container}>
      {isVisible &&
        (isLargeText ? (
          <IconButton icon={Trash} accessibilityLabel={t('clear.open')} onPress={openSheet} />
        ) : (
          <TextButton label={t('clear.open')} onPress={openSheet} />
        ))}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        icon={Trash}
        tone="danger"
        title={t('clear.title')}
      >
        <AppText>{t('clear.message')}</AppText>
        <Button variant="destructive" label={t('clear.confirm')} onPress={confirmClearing} />
        <Button variant="secondary" label={t('common:cancel')} onPress={closeSheet} />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginRight: 8 },
});
