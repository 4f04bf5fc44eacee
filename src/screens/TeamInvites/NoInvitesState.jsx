import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useCurrentUser} from '../../queries/currentUser';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

export function NoInvitesState({onCalendarPress}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {business, handle, role} = useCurrentUser();

  if (business) {
    return (
      <EmptyState
        illustration="salon"
        title="No open invites"
        message={`You work at ${business.name}.`}
        actionLabel="Open my calendar"
        onActionPress={onCalendarPress}
      />
    );
  }
  return (
    <EmptyState
      illustration="salon"
      title="No invites yet"
      message="Give the owner your handle. Their invite shows up here as soon as they send it.">
      <View style={styles.handle}>
        <Text variant="small" color="textMuted" align="center">
          Your handle
        </Text>
        <Text selectable variant="title" color="brand" align="center">
          {`@${handle}`}
        </Text>
      </View>
      {role === 'pro' && (
        <TextButton
          label="Set up my own business"
          onPress={() => navigation.popTo('BusinessSetup')}
        />
      )}
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    alignSelf: 'stretch',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
}));
