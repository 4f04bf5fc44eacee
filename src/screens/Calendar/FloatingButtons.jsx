import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {useIsOnline} from '../../hooks/useIsOnline';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  GUTTER,
  RADIUS,
  TOUCH_TARGET,
} from '../../theme';

const ADD_BUTTON_SIZE = 56;

/** The space that scrolling content leaves at its end, to clear the buttons. */
export const FLOATING_BUTTONS_HEIGHT = ADD_BUTTON_SIZE + 2 * GUTTER;

export function FloatingButtons({
  isTodayVisible,
  canAdd,
  onTodayPress,
  onAddPress,
}) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <>
      {!isTodayVisible && (
        <Chip
          role="button"

          icon="today-outline"
          label="Today"
          style={styles.todayButton}
          onPress={onTodayPress}
        />
      )}
      {canAdd && (
        <IconButton
          icon="add"
          label="Add to calendar"
          size={28}
          color={isOnline ? 'actionText' : 'textMuted'}
          style={[styles.addButton, !isOnline && styles.offlineButton]}
          onPress={onAddPress}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  todayButton: {
    position: 'absolute',
    left: GUTTER,
    bottom: GUTTER + (ADD_BUTTON_SIZE - TOUCH_TARGET) / 2,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
  addButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.action,
    boxShadow: FLOATING_SHADOW,
  },
  offlineButton: {backgroundColor: colors.surface},
}));
