import CircleX from 'lucide-react-native/icons/circle-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { fonts } from '../theme/typography';
import { FieldFrame } from './FieldFrame';
import type { IconGlyph } from './Icon';
import { IconButton } from './IconButton';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'children'> & {
  icon: IconGlyph;
  /** The accessible name, and the placeholder unless `placeholder` is given. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
};

export const TextField = ({ icon, label, style, ...inputProps }: TextFieldProps) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const clearText = () => {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  };

  return (
    <FieldFrame icon={icon} isFocused={isFocused} style={style}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        // Autocorrection would replace a medication's name with a similar word.
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          color="textSecondary"
          background="transparent"
          accessibilityLabel={t('clearText')}
          onPress={clearText}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    // FieldFrame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
