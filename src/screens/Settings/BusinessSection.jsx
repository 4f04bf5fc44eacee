import {useNavigation} from '@react-navigation/native';

import {RoleChangeSheet} from './RoleChangeSheet';
import {SettingsSection} from './SettingsSection';
import {ListRow} from '../../components/ListRow';
import {useSheet} from '../../hooks/useSheet';

function StaffRows({user: {business, teamMemberId}}) {
  const navigation = useNavigation();
  return (
    <>
      {business.isOwner ? (
        <ListRow
          icon="storefront-outline"
          title="Business settings"
          subtitle="Hours, services, deposits and team"
          onPress={() => navigation.navigate('BusinessSettings')}
        />
      ) : (
        <ListRow
          icon="time-outline"
          title="My services and hours"
          onPress={() => navigation.navigate('TeamMember', {teamMemberId})}
        />
      )}
      <ListRow
        icon="eye-outline"
        title="View business profile"
        onPress={() =>
          navigation.navigate('Provider', {businessId: business.id})
        }
      />
    </>
  );
}

function OnboardingRows({user}) {
  const navigation = useNavigation();
  const roleSheet = useSheet();
  const isProfessional = user.role === 'pro';
  return (
    <>
      <ListRow
        icon="storefront-outline"
        title="List your business"
        subtitle="Take bookings at any hour, for free"
        onPress={() =>
          isProfessional
            ? navigation.navigate('BusinessSetup')
            : roleSheet.openWith('pro')
        }
      />
      <ListRow
        icon="people-outline"
        title="Team invites"
        onPress={() => navigation.navigate('TeamInvites')}
      />
      {isProfessional && (
        <ListRow
          icon="swap-horizontal-outline"
          title="Switch to a client account"
          onPress={() => roleSheet.openWith('client')}
        />
      )}
      {roleSheet.subject && (
        <RoleChangeSheet {...roleSheet.props} nextRole={roleSheet.subject} />
      )}
    </>
  );
}

export function BusinessSection({user}) {
  return (
    <SettingsSection title={user.business?.name ?? 'For professionals'}>
      {user.business ? (
        <StaffRows user={user} />
      ) : (
        <OnboardingRows user={user} />
      )}
    </SettingsSection>
  );
}
