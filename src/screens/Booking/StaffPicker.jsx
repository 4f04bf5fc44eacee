import {ScrollView, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getFirstName} from '../../format/text';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

const AVATAR_SIZE = 56;

/** The first name, or the full name if a colleague has the same first name. */
function getShortName({displayName}, staff) {
  const firstName = getFirstName(displayName);
  const matches = staff.filter(
    user => getFirstName(user.displayName) === firstName,
  );
  return matches.length > 1 ? displayName : firstName;
}

function StaffOption({user, label, isSelected, onPress}) {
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
  return (
    <View>
      <SectionHeader title="With" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}>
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
  options: {gap: SPACING.sm, paddingHorizontal: SPACING.md},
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
