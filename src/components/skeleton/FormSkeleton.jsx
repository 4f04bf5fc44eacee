import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBox} from './Skeleton';
import {CONTROL_HEIGHT, GUTTER, SPACING} from '../../theme';

const FIELD_COUNT = 4;

export function FormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      {Array.from({length: FIELD_COUNT}, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBox width="30%" height={14} />
          <SkeletonBox height={CONTROL_HEIGHT} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.xl, padding: GUTTER},
  field: {gap: SPACING.sm},
});
