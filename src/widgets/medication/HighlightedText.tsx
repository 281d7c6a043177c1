import { Text } from 'react-native';

import { bindUnits } from '../../features/medication/bindUnits';
import { findHighlightRanges } from '../../features/search/findHighlightRanges';
import { useTheme } from '../../shared/theme/ThemeContext';

type Props = {
  text: string;
  /** The whole name that `text` is part of: a match can span the title and the form. */
  name: string;
  query?: string;
};

/** Inline text whose parts that match `query` have the accent colour. */
export const HighlightedText = ({ text, name, query }: Props) => {
  const { colors } = useTheme();
  const displayText = bindUnits(text);
  const ranges = query === undefined ? [] : findHighlightRanges(text, query, name);
  return (
    <>
      {ranges.flatMap(({ start, end }, index) => [
        displayText.slice(ranges[index - 1]?.end ?? 0, start),
        <Text key={start} style={{ color: colors.accent }}>
          {displayText.slice(start, end)}
        </Text>,
      ])}
      {displayText.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
};
