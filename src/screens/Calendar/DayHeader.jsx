import {View} from 'react-native';

import {GridText} from './grid/GridText';
import {Touchable} from '../../components/Touchable';
import {formatDate, moment} from '../../format/dates';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

/** The heading of a day's column in a week. */
export function DayHeader({date, isToday, style, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={formatDate(date, 'long')}
      style={[styles.header, style]}
      onPress={onPress}>
      <GridText color={isToday ? 'brand' : 'textMuted'}>
        {formatDate(date, 'shortWeekday')}
      </GridText>
      <View style={[styles.disc, isToday && styles.todayDisc]}>
        <GridText
          variant="body"
          weight="semibold"
          color={isToday ? 'background' : 'text'}>
          {moment.utc(date).date()}
        </GridText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {alignItems: 'center', paddingVertical: SPACING.xs},
  disc: {alignItems: 'center', justifyContent: 'center', width: 30, height: 30},
  todayDisc: {borderRadius: RADIUS.full, backgroundColor: colors.brand},
}));
