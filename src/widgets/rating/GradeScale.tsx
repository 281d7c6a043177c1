import { StyleSheet, View } from 'react-native';

import { type Grade, GRADES } from '../../../server/contract/catalogRows';
import { gradeColors } from '../../shared/theme/colors';

type Props = { activeGrades: (Grade | null)[] };

/** Situates the rating between A and D. The badge and label already say it, so it is decorative. */
export const GradeScale = ({ activeGrades }: Props) => (
  <View aria-hidden style={styles.scale}>
    {GRADES.map(grade => (
      <View
        key={grade}
        style={[
          styles.segment,
          { backgroundColor: gradeColors[grade].background },
          !activeGrades.includes(grade) && styles.inactiveSegment,
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  segment: { flex: 1, height: 12, borderRadius: 6 },
  inactiveSegment: { height: 6, opacity: 0.3 },
});
