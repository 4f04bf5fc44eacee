import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConsequenceList} from '../../components/ConsequenceList';
import {SubmitButton} from '../../components/form/SubmitButton';
import {Illustration} from '../../components/Illustration';
import {Notice} from '../../components/Notice';
import {Photo} from '../../components/Photo';
import {Ribbon} from '../../components/Ribbon';
import {Text} from '../../components/Text';
import {useCurrentUser} from '../../queries/currentUser';
import {GUTTER, SPACING} from '../../theme';

const MAX_NAMED_SERVICE_COUNT = 6;

function describeServices({business, serviceIds}) {
  const names = business.services
    .filter(({id}) => serviceIds.includes(id))
    .map(({name}) => name);
  if (names.length === 0) {
    return 'Choose your services after you join.';
  }
  const text = names.slice(0, MAX_NAMED_SERVICE_COUNT).join(', ');
  const remainingCount = names.length - MAX_NAMED_SERVICE_COUNT;
  return remainingCount > 0 ? `${text} and ${remainingCount} more` : text;
}

/** `acceptMutation` is given only while it concerns this `invite`. */
export function InviteCard({invite, acceptMutation, onAccept, onDecline}) {
  const navigation = useNavigation();
  const {role, teamMemberId, business: currentBusiness} = useCurrentUser();
  const {name, address, cover} = invite.business;
  const terms = [
    {icon: 'pricetags-outline', text: describeServices(invite)},
    {
      icon: 'calendar-outline',
      text: 'You get your own calendar, and set your own services and hours.',
    },
    role === 'client' && {
      icon: 'briefcase-outline',
      text: 'Your account becomes a professional one. You can still book others.',
    },
  ];

  return (
    <Card style={styles.card}>
      <Photo
        uri={cover?.feed}
        fallback={<Illustration name="salon" style={StyleSheet.absoluteFill} />}
        style={styles.cover}>
        <Ribbon label="You're invited" />
      </Photo>
      <View style={styles.body}>
        <View>
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="small" color="textMuted">
            {address}
          </Text>
        </View>
        <ConsequenceList consequences={terms} />
        <View style={styles.actions}>
          {currentBusiness && currentBusiness.id !== invite.businessId ? (
            <Notice
              tone="warning"
              message={
                currentBusiness.isOwner
                  ? `You run ${currentBusiness.name}, so you can't join another team.`
                  : `To accept, first leave ${currentBusiness.name}.`
              }
              actionLabel={currentBusiness.isOwner ? undefined : 'Manage'}
              onActionPress={() =>
                navigation.navigate('TeamMember', {teamMemberId})
              }
            />
          ) : (
            <SubmitButton
              label="Join the team"
              isPending={acceptMutation?.isPending}
              error={acceptMutation?.error}
              onPress={onAccept}
            />
          )}
          <Button variant="secondary" label="Decline" onPress={onDecline} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
  cover: {aspectRatio: 2},
  body: {gap: SPACING.lg, padding: SPACING.lg},
  actions: {gap: SPACING.sm},
});
