import {ActionSheet} from '../../components/ActionSheet';
import {IconButton} from '../../components/IconButton';
import {BlockUserSheet} from '../../components/safety/BlockUserSheet';
import {ReportSheet} from '../../components/safety/ReportSheet';
import {useSheet} from '../../hooks/useSheet';

export function UserMenu({user}) {
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const blockSheet = useSheet();
  const actions = [
    {label: 'Report account', icon: 'flag-outline', onPress: reportSheet.open},
    !user.isBlocked && {
      label: 'Block account',
      icon: 'ban-outline',
      isDestructive: true,
      onPress: blockSheet.open,
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={menuSheet.open}
      />
      <ActionSheet
        {...menuSheet.props}
        title={user.displayName}
        actions={actions}
      />
      <ReportSheet
        {...reportSheet.props}
        subjectType="user"
        subjectId={user.id}
      />
      <BlockUserSheet {...blockSheet.props} user={user} />
    </>
  );
}
