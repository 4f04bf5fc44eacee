import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {ActionSheet} from '../../components/ActionSheet';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {BlockUserSheet} from '../../components/safety/BlockUserSheet';
import {ReportSheet} from '../../components/safety/ReportSheet';
import {UnblockUserSheet} from '../../components/safety/UnblockUserSheet';
import {BackButton} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useSheet} from '../../hooks/useSheet';
import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../theme';

export function ThreadHeader({thread: {otherMember, isBlocked}}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();
  const unblockSheet = useSheet();
  const {id: userId, displayName, handle, business} = otherMember;

  function openProfile() {
    navigation.navigate('UserProfile', {userId});
  }

  const actions = [
    {label: 'View profile', icon: 'person-outline', onPress: openProfile},
    business && {
      label: `View ${business.name}`,
      icon: 'storefront-outline',
      onPress: () => navigation.navigate('Provider', {businessId: business.id}),
    },
    {label: 'Report', icon: 'flag-outline', onPress: reportSheet.open},
    {
      label: isBlocked ? 'Unblock' : 'Block',
      icon: 'ban-outline',
      isDestructive: !isBlocked,
      onPress: isBlocked ? unblockSheet.open : blockSheet.open,
    },
  ];

  return (
    <View style={styles.header}>
      <BackButton />
      <Touchable style={styles.member} onPress={openProfile}>
        <Avatar user={otherMember} size={36} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {business?.name ?? `@${handle}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label="Chat options"
        onPress={menuSheet.open}
      />
      <ActionSheet {...menuSheet.props} title={displayName} actions={actions} />
      <ReportSheet
        {...reportSheet.props}
        subjectType="user"
        subjectId={userId}
      />
      <BlockUserSheet {...blockSheet.props} user={otherMember} />
      <UnblockUserSheet {...unblockSheet.props} user={otherMember} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
  },
  text: {flex: 1},
}));
