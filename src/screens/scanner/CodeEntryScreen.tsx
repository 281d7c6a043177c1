import Barcode from 'lucide-react-native/icons/barcode';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { isCompleteTypedCode, resolveTypedCode } from '../../features/barcode/resolveScan';
import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { useBackAction } from '../../features/navigation/useBackAction';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { useOpenScannedBox } from '../../features/scanner/useOpenScannedBox';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { KeyboardAvoidingArea } from '../../shared/ui/KeyboardAvoidingArea';
import { Notice } from '../../shared/ui/Notice';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { TextField } from '../../shared/ui/TextField';
import { CodeLocationPicture } from '../../widgets/scanner/CodeLocationPicture';
import { useFailureText } from '../../widgets/scanner/useFailureText';

const MAX_CODE_LENGTH = 24;

export const CodeEntryScreen = () => {
  const { t } = useTranslation('scanner');
  const database = useCatalogDatabase();
  const openRoute = useOpenRoute();
  const openScannedBox = useOpenScannedBox();
  const getFailureText = useFailureText();
  const [code, setCode] = useState('');
  const [error, setError] = useState<{ title: string; message?: string } | null>(null);

  const showError = (text: NonNullable<typeof error>) => {
    setError(text);
    AccessibilityInfo.announceForAccessibility(text.title);
  };

  const submitCode = () => {
    if (database === null || !isCompleteTypedCode(code)) {
      return showError({ title: t('entry.incomplete') });
    }
    const result = resolveTypedCode(database, code);
    if (result.kind !== 'found') {
      return showError(getFailureText(result));
    }
    // Going back from the detail leads here, ready for the next box.
    setCode('');
    openScannedBox(result);
  };

  const changeCode = (text: string) => {
    setCode(text);
    setError(null);
  };

  return (
    <Screen>
      <ScreenHeader title={t('typeCode')} onBack={useBackAction()} />
      <KeyboardAvoidingArea>
        <PageScrollView>
          <AppText variant="small" font="semiBold" color="textSecondary" style={styles.label}>
            {t('entry.label')}
          </AppText>
          <TextField
            icon={Barcode}
            label={t('entry.label')}
            placeholder="34009…"
            value={code}
            onChangeText={changeCode}
            onSubmitEditing={submitCode}
            inputMode="numeric"
            enterKeyHint="search"
            maxLength={MAX_CODE_LENGTH}
            autoFocus
          />
          {error && <Notice icon={PackageSearch} tone="warning" {...error} />}
          <Button label={t('entry.submit')} onPress={submitCode} />
          {error && (
            <Button
              variant="secondary"
              label={t('searchByName')}
              onPress={() => openRoute({ name: 'Search' })}
            />
          )}
          <Card>
            <CodeLocationPicture />
            <AppText variant="small" color="textSecondary">
              {t('entry.help')}
            </AppText>
          </Card>
        </PageScrollView>
      </KeyboardAvoidingArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  label: { marginTop: 4, marginBottom: -4, paddingHorizontal: 8 },
});
