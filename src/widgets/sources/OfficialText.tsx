import { StyleSheet, View } from 'react-native';

import { bindUnits } from '../../features/medication/bindUnits';
import { AppText } from '../../shared/ui/AppText';

const BULLET = '• ';

// French typography puts a space inside quotation marks and before these signs.
export const formatOfficialText = (text: string) =>
  bindUnits(text)
    .replace(/ (?=[:;?!»])/g, '\u00a0')
    .replace(/« /g, '«\u00a0');

type Props = { text: string };

/** Plain official text, with one paragraph or list item on each line. */
export const OfficialText = ({ text }: Props) => (
  <View style={styles.paragraphs}>
    {text
      .split('\n')
      .filter(line => line !== '')
      .map((line, index) => {
        const isListItem = line.startsWith(BULLET);
        return (
          <View key={index} style={styles.paragraph}>
            {isListItem && (
              <AppText aria-hidden color="accent" style={styles.bullet}>
                {BULLET}
              </AppText>
            )}
            <AppText isFrench>
              {formatOfficialText(isListItem ? line.slice(BULLET.length) : line)}
            </AppText>
          </View>
        );
      })}
  </View>
);

const styles = StyleSheet.create({
  paragraphs: { gap: 8 },
  paragraph: { flexDirection: 'row', gap: 4 },
  bullet: { flexShrink: 0 },
});
