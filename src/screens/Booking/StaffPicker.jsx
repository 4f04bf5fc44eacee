import {ScrollView, useWindowDimensions, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getFirstName} from '../../format/text';
import {createThemedStyles, GUTTER, RADIUS, SPACING} from '../../theme';

const AVATAR_SIZE = 56;
const CHIP_AVATAR_SIZE = 24;
// In a shorter window, the avatars would push the times out of view.
const MIN_AVATAR_ROW_WINDOW_HEIGHT = 700;

/** The first name, or the full name if a colleague has the same first name. */
function getShortName({displayName}, staff) {
  const firstName = getFirstName(displayName);
  const matches = staff.filter(
    user => getFirstName(user.displayName) === firstName,
  );
  return matches.length > 1 ? displayName : firstName;
}

function StaffChip({user, label, ...chipProps}) {
  return (
    <Chip
      label={label}
      aria-label={user?.displayName ?? label}
      leading={user && <Avatar user={user} size={CHIP_AVATAR_SIZE} />}
      {...chipProps}
    />
  );
}

function StaffAvatar({user, label, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={user?.displayName ?? label}
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {user ? (
          <Avatar user={user} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.anyone}>
            <Icon name="people-outline" />
          </View>
        )}
      </View>
      <Text
        variant="small"
        weight={isSelected ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.name}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A null `selectedId` is "Anyone". */
export function StaffPicker({staff, selectedId, onSelect}) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_AVATAR_ROW_WINDOW_HEIGHT;
  const StaffOption = isCompact ? StaffChip : StaffAvatar;
  return (
    <View>
      {!isCompact && <SectionHeader title="With" />}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isCompact ? styles.chips : styles.avatars}>
        {[null, ...staff].map(user => {
          const id = user?.id ?? null;
          return (
            <StaffOption
              key={String(id)}
              user={user}
              label={user ? getShortName(user, staff) : 'Anyone'}
              isSelected={id === selectedId}
              onPress={() => id !== selectedId && onSelect(id)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chips: {gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.md},
  avatars: {gap: SPACING.sm, paddingHorizontal: SPACING.md},
  option: {alignItems: 'center', gap: SPACING.xs},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADIUS.full,
  },
  selectedRing: {borderColor: colors.brand},
  anyone: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  name: {maxWidth: 96},
}));
