import {StyleSheet, View} from 'react-native';

import {CONTROL_HEIGHT, GUTTER, SPACING} from '../../theme';
import {Skeleton, SkeletonBox} from './Skeleton';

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
