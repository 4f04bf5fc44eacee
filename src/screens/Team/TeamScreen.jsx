import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {Button} from '../../components/Button';
import {ReassignmentBanner} from '../../components/calendar/ReassignmentBanner';
import {Chevron} from '../../components/Chevron';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {NextPageStatus, PaginatedList} from '../../components/PaginatedList';
import {ScreenFooter} from '../../components/ScreenFooter';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {StatusTag} from '../../components/StatusTag';
import {formatOpenWeekdays} from '../../format/businessSettings';
import {formatCount} from '../../format/numbers';
import {joinDetails} from '../../format/text';
import {useTeamMembersQuery} from '../../queries/team';
import {GUTTER, SPACING} from '../../theme';

const SKELETON = <RowListSkeleton rowCount={4} />;

function TeamMemberRow({teamMember}) {
  const navigation = useNavigation();
  const {id, user, business, serviceIds, hours, status, isOwner} = teamMember;
  const serviceCount = business.services.filter(service =>
    serviceIds.includes(service.id),
  ).length;
  return (
    <ListRow
      leading={<Avatar user={user} size={44} />}
      title={user.displayName}
      subtitle={joinDetails(
        formatCount(serviceCount, 'service'),
        hours ? formatOpenWeekdays(hours) : 'Business hours',
      )}
      trailing={
        <>
          {isOwner && <StatusTag label="Owner" />}
          {status === 'invited' && <StatusTag label="Invited" tone="warning" />}
          <Chevron />
        </>
      }
      onPress={() => navigation.navigate('TeamMember', {teamMemberId: id})}
    />
  );
}

function TeamList({businessId}) {
  const teamQuery = useTeamMembersQuery(businessId);
  return (
    <PaginatedList
      query={teamQuery}
      skeleton={SKELETON}
      renderItem={({item}) => <TeamMemberRow teamMember={item} />}
      ListFooterComponent={
        teamQuery.data?.length === 1 ? (
          <EmptyState
            illustration="salon"
            title="Work with others?"
            message="Each person you invite gets their own calendar, and clients can book them by name."
          />
        ) : (
          <NextPageStatus query={teamQuery} />
        )
      }
    />
  );
}

export function TeamScreen({navigation}) {
  return (
    <OwnerScreen title="Team" skeleton={SKELETON}>
      {business => (
        <>
          <ReassignmentBanner businessId={business.id} style={styles.banner} />
          <TeamList businessId={business.id} />
          <ScreenFooter>
            <Button
              icon="person-add-outline"
              label="Invite someone"
              onPress={() => navigation.navigate('InviteTeamMember')}
            />
          </ScreenFooter>
        </>
      )}
    </OwnerScreen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});
