import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';

import {moment} from '../../format/dates';
import {
  formatUnambiguousTime,
  formatZoneLabel,
  isRepeatedTime,
} from '../../format/time';
import {usePlatform} from '../../platform/PlatformContext';
import {GUTTER, MAX_FONT_SCALE, SPACING, TOUCH_TARGET} from '../../theme';
import {Chip} from '../Chip';
import {Notice} from '../Notice';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';
import {Text} from '../Text';

const MIN_CHIP_WIDTH = 76;
const MIN_ZONED_CHIP_WIDTH = 136;
const CHIP_GAP = SPACING.sm;

const DAY_PARTS = [
  {title: 'Morning', startHour: 0, endHour: 12},
  {title: 'Afternoon', startHour: 12, endHour: 17},
  {title: 'Evening', startHour: 17, endHour: 24},
];

function groupByDayPart(slots, timezone) {
  return DAY_PARTS.map(({title, startHour, endHour}) => ({
    title,
    starts: slots.filter(start => {
      const hour = moment.tz(start, timezone).hour();
      return hour >= startHour && hour < endHour;
    }),
  })).filter(group => group.starts.length > 0);
}

function useChipWidth(minChipWidth = MIN_CHIP_WIDTH) {
  const {width, fontScale} = useWindowDimensions();
  const rowWidth = width - 2 * GUTTER + CHIP_GAP;
  const minWidth = minChipWidth * Math.min(fontScale, MAX_FONT_SCALE);
  const columnCount = Math.floor(rowWidth / (minWidth + CHIP_GAP));
  return Math.floor(rowWidth / columnCount) - CHIP_GAP;
}

export function SlotGridSkeleton() {
  const width = useChipWidth();
  return (
    <Skeleton style={styles.group}>
      <SkeletonBox width={72} height={18} />
      <View style={styles.chips}>
        {Array.from({length: 12}, (_, index) => (
          <SkeletonBox key={index} width={width} height={TOUCH_TARGET} />
        ))}
      </View>
    </Skeleton>
  );
}

function DayPart({title, starts, selection}) {
  const {timezone} = selection;
  const {haptics} = usePlatform();
  const width = useChipWidth(
    starts.some(start => isRepeatedTime(start, timezone))
      ? MIN_ZONED_CHIP_WIDTH
      : MIN_CHIP_WIDTH,
  );

  function selectStart(start) {
    Keyboard.dismiss();
    haptics.playFeedback('selection');
    selection.selectStart(start);
  }

  return (
    <View style={styles.group}>
      <Text role="heading" variant="small" weight="semibold" color="textMuted">
        {title}
      </Text>
      <View style={styles.chips}>
        {starts.map(start => (
          <Chip
            key={start}
            label={formatUnambiguousTime(start, timezone)}
            isSelected={start === selection.start}
            style={[styles.chip, {width}]}
            onPress={() => selectStart(start)}
          />
        ))}
      </View>
    </View>
  );
}

export function SlotGrid({selection}) {
  const {slots, timezone} = selection;
  const zoneLabel = formatZoneLabel(slots.at(-1), timezone);
  return (
    <View style={styles.groups}>
      {zoneLabel !== '' && (
        <Notice
          tone="neutral"
          icon="globe-outline"
          message={`Times are in ${zoneLabel}, the provider's time zone.`}
        />
      )}
      {groupByDayPart(slots, timezone).map(group => (
        <DayPart key={group.title} selection={selection} {...group} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {gap: SPACING.lg},
  group: {gap: SPACING.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP},
  chip: {paddingHorizontal: 0},
});
