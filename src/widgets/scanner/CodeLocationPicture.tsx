import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import { useTheme } from '../../shared/theme/ThemeContext';
import { fonts } from '../../shared/theme/typography';

/** The end of a box, with the printed line that holds the code marked. */
export const CodeLocationPicture = () => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width="100%" height="100%" viewBox="0 0 280 96" fontFamily={fonts.medium} fontSize={13}>
        <Rect width={280} height={96} rx={16} fill={colors.surfaceMuted} />
        <Path
          fill={colors.text}
          transform="translate(18 20) scale(7)"
          d="M0 0h1v7h7v1H0zM2 0h1v2H2zM4 0h1v1H4zM6 0h1v1H6zM3 1h1v2H3zM5 1h3v1H5zM1 3h2v1H1zM5 2h1v2H5zM7 3h1v1H7zM3 4h2v1H3zM6 4h1v2H6zM1 5h1v1H1zM4 5h1v2H4zM7 5h1v1H7zM2 6h1v1H2z"
        />
        <Rect x={86} y={16} width={178} height={24} rx={8} fill={colors.searchHit} />
        <Text x={94} y={33} fill={colors.onSearchHit}>
          CIP 34009 ••• ••• • •
        </Text>
        <Text x={94} y={57} fill={colors.textSecondary}>
          EXP ••/••••
        </Text>
        <Text x={94} y={76} fill={colors.textSecondary}>
          LOT ••••
        </Text>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 340, aspectRatio: 280 / 96, alignSelf: 'center' },
});
