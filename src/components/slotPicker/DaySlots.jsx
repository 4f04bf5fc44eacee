import {View} from 'react-native';

import {SlotGrid, SlotGridSkeleton} from './SlotGrid';
import {formatDate} from '../../format/dates';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {QueryPlaceholder} from '../QueryPlaceholder';
import {Text} from '../Text';

function NoOpenings({selection}) {
  const styles = useStyles();
  const {date, nextFreeDate, firstFreeDate, selectDate} = selection;
  const freeDate = nextFreeDate ?? firstFreeDate;
  return (
    <View style={styles.panel}>
      <Icon name="calendar-clear-outline" size={28} color="textMuted" />
      <View>
        <Text variant="heading" align="center">
          {freeDate ? `No openings on ${formatDate(date)}` : 'No openings'}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {freeDate
            ? `The ${nextFreeDate ? 'next' : 'first'} free day is ${formatDate(freeDate, 'long')}.`
            : 'Check back soon, or message the provider.'}
        </Text>
      </View>
      {freeDate && (
        <Button
          isCompact
          variant="brand"
          label={`Go to ${formatDate(freeDate)}`}
          onPress={() => selectDate(freeDate)}
        />
      )}
    </View>
  );
}

/** The selected day's times, or the way to a day that has some. */
export function DaySlots({selection}) {
  const {slotsQuery, slots, nextFreeDate} = selection;
  if (slots?.length > 0) {
    return <SlotGrid selection={selection} />;
  }
  if (nextFreeDate || (slotsQuery.data && !slotsQuery.hasNextPage)) {
    return <NoOpenings selection={selection} />;
  }
  return (
    <QueryPlaceholder query={slotsQuery} skeleton={<SlotGridSkeleton />} />
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
