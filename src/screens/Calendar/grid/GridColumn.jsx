import {View} from 'react-native';

import {AppointmentBox} from './AppointmentBox';
import {BlockBox} from './BlockBox';
import {EmptyTimeTarget} from './EmptyTimeTarget';
import {findMinute, findTappedStart} from './layout';
import {createThemedStyles} from '../../../theme';

const BOX_MARGIN = 2;

export function GridColumn({
  column,
  width,
  hourCount,
  hourHeight,
  timezone,
  now,
  onEmptyTimePress,
  onAppointmentPress,
  onBlockPress,
}) {
  const styles = useStyles();
  const nowMinute = findMinute(column, now);
  const convertToPoints = minute => (minute / 60) * hourHeight;

  function calculateFrame({
    start,
    end,
    laneIndex = 0,
    laneCount = 1,
    isCovered,
  }) {
    // The indent leaves an edge of the covering block visible.
    const indent = BOX_MARGIN + (isCovered ? width / 8 : 1);
    const laneWidth = (width - indent) / laneCount;
    return {
      top: convertToPoints(start) + BOX_MARGIN,
      height: convertToPoints(end - start) - BOX_MARGIN,
      left: indent + laneIndex * laneWidth,
      width: laneWidth - BOX_MARGIN,
    };
  }

  // Drawn solid under the boxes and faint over them, so that it strikes out no name.
  function renderNowLine(style) {
    return (
      nowMinute !== undefined && (
        <View
          style={[styles.nowLine, {top: convertToPoints(nowMinute)}, style]}
        />
      )
    );
  }

  const boxProps = {timezone, columnLabel: column.label};
  return (
    <View style={{width, height: hourCount * hourHeight}}>
      {column.closedBoxes.map(({start, end}) => (
        <View
          key={start}
          style={[
            styles.closed,
            {top: convertToPoints(start), height: convertToPoints(end - start)},
          ]}
        />
      ))}
      {Array.from({length: hourCount}, (_, index) => (
        <View key={index} style={[styles.hour, {height: hourHeight}]} />
      ))}
      <EmptyTimeTarget
        hourHeight={hourHeight}
        onPress={minute =>
          onEmptyTimePress({
            staffUserId: column.staffUserId,
            start: findTappedStart(column, minute),
          })
        }
      />
      {renderNowLine()}
      {column.blockBoxes.map(box => (
        <BlockBox
          key={box.block.id}
          block={box.block}
          frame={calculateFrame(box)}
          labelOffset={convertToPoints(box.labelMinute - box.start)}
          onPress={() => onBlockPress(box.block)}
          {...boxProps}
        />
      ))}
      {column.appointmentBoxes.map(box => (
        <AppointmentBox
          key={box.appointment.id}
          appointment={box.appointment}
          frame={calculateFrame(box)}
          onPress={() => onAppointmentPress(box.appointment)}
          {...boxProps}
        />
      ))}
      {renderNowLine(styles.faintLine)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  closed: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  hour: {
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
    opacity: 0.45,
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  faintLine: {opacity: 0.25},
}));
