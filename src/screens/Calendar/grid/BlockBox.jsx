import {GridText} from './GridText';
import {MIN_DETAILED_BOX_WIDTH} from './layout';
import {useLineCount} from './useLineCount';
import {describeBlockTime} from '../../../components/calendar/blockTimes';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';

const MIN_PADDED_HEIGHT = 26;

/** `labelOffset` is the distance from the top of `frame` to the label. */
export function BlockBox({
  block,
  frame,
  labelOffset,
  timezone,
  columnLabel,
  onPress,
}) {
  const styles = useStyles();
  const lineCount = useLineCount(frame.height - labelOffset);
  const isNarrow = frame.width < MIN_DETAILED_BOX_WIDTH;
  const {title, subtitle} = describeBlockTime(block, timezone);
  return (
    <Touchable
      aria-label={['Blocked', block.note, title, subtitle, columnLabel]
        .filter(Boolean)
        .join(', ')}
      style={[
        styles.box,
        isNarrow && styles.narrowBox,
        frame.height >= MIN_PADDED_HEIGHT && styles.paddedBox,
        frame,
      ]}
      onPress={onPress}>
      <GridText weight="semibold" style={{marginTop: labelOffset}}>
        {block.note ?? (isNarrow ? 'Busy' : 'Blocked')}
      </GridText>
      {block.note !== null && lineCount > 1 && !isNarrow && (
        <GridText color="textMuted">Blocked</GridText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    position: 'absolute',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.divider,
  },
  narrowBox: {paddingHorizontal: 2},
  paddedBox: {paddingTop: SPACING.xs},
}));
