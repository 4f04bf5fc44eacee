import {StyleSheet, View} from 'react-native';

import {SlotGridSkeleton} from './SlotGrid';
import {WEEKDAYS} from '../../format/dates';
import {GUTTER, SPACING} from '../../theme';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';

/** A service card above a SlotPicker. */
export function SlotPickerSkeleton() {
  return (
    <View style={[styles.screen, styles.column]}>
      <Skeleton style={styles.column}>
        <SkeletonBox height={72} />
        <SkeletonBox width={96} height={24} />
        <View style={styles.dates}>
          {WEEKDAYS.map(weekday => (
            <SkeletonBox key={weekday} width="12.5%" height={56} />
          ))}
        </View>
      </Skeleton>
      <SlotGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {paddingHorizontal: GUTTER},
  column: {gap: SPACING.lg},
  dates: {flexDirection: 'row', justifyContent: 'space-between'},
});
