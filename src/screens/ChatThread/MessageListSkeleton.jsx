import {StyleSheet} from 'react-native';

import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {GUTTER, RADIUS, SPACING} from '../../theme';

const BUBBLES = [
  {width: '55%', height: 40, isOwn: true},
  {width: '70%', height: 62},
  {width: '40%', height: 40},
  {width: '65%', height: 62, isOwn: true},
  {width: '50%', height: 40},
];

export function MessageListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      {BUBBLES.map(({isOwn, ...size}, index) => (
        <SkeletonBox
          key={index}
          radius={RADIUS.sheet}
          style={isOwn && styles.own}
          {...size}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, justifyContent: 'flex-end', gap: SPACING.sm, padding: GUTTER},
  own: {alignSelf: 'flex-end'},
});
