import { StyleSheet, type TextProps } from 'react-native';

import { AppText } from './AppText';

/** The title above a card of list rows. */
export const GroupHeading = ({ style, ...textProps }: TextProps) => (
  <AppText
    role="heading"
    variant="small"
    font="semiBold"
    color="textSecondary"
    style={[styles.heading, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 8, paddingTop: 16, paddingBottom: 8 },
});
