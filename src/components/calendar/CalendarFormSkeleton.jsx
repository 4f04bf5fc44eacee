import {StyleSheet, View} from 'react-native';

import {CONTROL_HEIGHT, GUTTER, SPACING} from '../../theme';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';

export function CalendarFormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      {Array.from({length: 4}, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBox width="30%" height={14} />
          <SkeletonBox height={CONTROL_HEIGHT} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.lg, padding: GUTTER},
  field: {gap: SPACING.sm},
});
