import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { removeHistoryEntry } from '../../features/history/historyRemoval';
import { type HistoryEntry, restoreHistoryEntry } from '../../features/history/historySlice';
import { useFormatters } from '../../features/localisation/formatters';
import { useOpenMedication } from '../../features/navigation/useOpenMedication';
import { useAppDispatch } from '../../features/store/hooks';
import { SwipeableRow } from '../../shared/ui/SwipeableRow';
import { useToast } from '../../shared/ui/ToastProvider';
import { StoredMedicationRow } from '../medication/StoredMedicationRow';

type Props = { entry: HistoryEntry; isSelected: boolean };

export const HistoryRow = memo(({ entry, isSelected }: Props) => {
  const { t } = useTranslation(['history', 'common']);
  const { formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openMedication = useOpenMedication();

  const removeEntry = () => {
    const removal = dispatch(removeHistoryEntry(entry));
    showToast({
      message: t('removed'),
      action: { label: t('common:undo'), onPress: () => dispatch(restoreHistoryEntry(removal)) },
    });
  };

  return (
    <SwipeableRow
      removeIcon={Trash}
      removeLabel={t('remove')}
      onRemove={removeEntry}
      onPress={() => openMedication(entry.cis, { via: entry.via })}
    >
      {rowProps => (
        <StoredMedicationRow
          medication={entry}
          note={t(`via.${entry.via}`, { time: formatTime(entry.at) })}
          isSelected={isSelected}
          {...rowProps}
        />
      )}
    </SwipeableRow>
  );
});
