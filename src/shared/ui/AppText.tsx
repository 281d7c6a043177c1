import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { type FontName, fonts, type TextVariant, textVariants } from '../theme/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  font?: FontName;
  isCentered?: boolean;
  /** Official text: screen readers pronounce it in French whatever the interface language. */
  isFrench?: boolean;
};

export const AppText = ({
  variant = 'body',
  color = 'text',
  font,
  isCentered,
  isFrench,
  style,
  ...textProps
}: Props) => {
  const { colors } = useTheme();
  return (
    <Text
      accessibilityLanguage={isFrench ? 'fr-FR' : undefined}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color] },
        font && { fontFamily: fonts[font] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  // Inside a row, text wraps instead of overflowing.
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
