import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../features/localisation/formatters';
import {
  LEAFLET_TEXT_SCALES,
  selectSettings,
  setLeafletTextScale,
} from '../../features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { metrics } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import type { IconGlyph } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { Sheet } from '../../shared/ui/Sheet';
import { getReadingFontSize, getRoleStyle } from './readingStyles';

/** The header button and the sheet that change the stored text size of leaflets. */
export const TextSizeControl = () => {
  const { t } = useTranslation('leaflet');
  const { formatPercent } = useFormatters();
  const dispatch = useAppDispatch();
  const textScale = useAppSelector(state => selectSettings(state).leafletTextScale);
  const [isOpen, setIsOpen] = useState(false);

  const renderStepButton = (step: 1 | -1, icon: IconGlyph, label: string) => {
    const nextScale = LEAFLET_TEXT_SCALES[LEAFLET_TEXT_SCALES.indexOf(textScale) + step];
    return (
      <IconButton
        icon={icon}
        color="accent"
        background="accentTint"
        accessibilityLabel={label}
        isDisabled={nextScale === undefined}
        onPress={() => dispatch(setLeafletTextScale(nextScale ?? textScale))}
      />
    );
  };

  return (
    <>
      <IconButton
        icon={ALargeSmall}
        accessibilityLabel={t('textSize.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('textSize.title')}>
        <Card background="surfaceMuted" style={styles.sample}>
          <AppText isCentered style={getRoleStyle('paragraph', getReadingFontSize(textScale))}>
            {t('textSize.sample')}
          </AppText>
        </Card>
        <View style={styles.stepper}>
          {renderStepButton(-1, Minus, t('textSize.decrease'))}
          <AppText variant="heading" aria-live="polite" isCentered style={styles.value}>
            {formatPercent(textScale * 100)}
          </AppText>
          {renderStepButton(1, Plus, t('textSize.increase'))}
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  sample: { minHeight: 124, justifyContent: 'center', borderRadius: metrics.innerRadius },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16 },
  value: { minWidth: 96 },
});
