import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import SaveOff from 'lucide-react-native/icons/save-off';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { dismissDamagedData, selectStorageStatus } from '../../features/storage/storageSlice';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { saveUserData } from '../../features/store/store';
import { metrics } from '../../shared/theme/metrics';
import { Notice } from '../../shared/ui/Notice';
import { NoticeActions } from '../../shared/ui/NoticeActions';
import { TextButton } from '../../shared/ui/TextButton';

type Props = { style?: StyleProp<ViewStyle> };

/** Renders nothing unless user data could not be written or read. */
export const StorageNotices = ({ style }: Props) => {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { hasUnsavedChanges, hasDamagedData } = useAppSelector(selectStorageStatus);
  if (!hasUnsavedChanges && !hasDamagedData) {
    return null;
  }
  return (
    <View style={[styles.container, style]}>
      {hasUnsavedChanges && (
        <Notice
          icon={SaveOff}
          tone="warning"
          title={t('unsaved.title')}
          message={t('unsaved.message')}
        >
          <NoticeActions>
            <TextButton label={t('common:retry')} onPress={() => dispatch(saveUserData())} />
          </NoticeActions>
        </Notice>
      )}
      {hasDamagedData && (
        <Notice
          icon={FileWarning}
          tone="warning"
          title={t('damaged.title')}
          message={t('damaged.message')}
        >
          <NoticeActions>
            <TextButton label={t('common:close')} onPress={() => dispatch(dismissDamagedData())} />
          </NoticeActions>
        </Notice>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: metrics.cardGap },
});
