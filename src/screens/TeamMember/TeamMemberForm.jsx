import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {EndMembershipButton} from './EndMembershipButton';
import {Avatar} from '../../components/Avatar';
import {fillWeekdays} from '../../components/business/hours/weeklyHours';
import {WeeklyHoursField} from '../../components/business/hours/WeeklyHoursField';
import {MemberServicesField} from '../../components/business/MemberServicesField';
import {EditorForm} from '../../components/form/EditorForm';
import {Field} from '../../components/form/Field';
import {SwitchField} from '../../components/form/SwitchField';
import {ListRow} from '../../components/ListRow';
import {StatusTag} from '../../components/StatusTag';
import {formatOpenWeekdays} from '../../format/businessSettings';
import {joinDetails} from '../../format/text';
import {useUpdateTeamMemberMutation} from '../../queries/team';

export function TeamMemberForm({teamMember, isOwnMembership}) {
  const {user, business, status} = teamMember;
  const updateMutation = useUpdateTeamMemberMutation(teamMember.id);
  const form = useForm({
    defaultValues: {
      serviceIds: teamMember.serviceIds,
      usesBusinessHours: teamMember.hours === null,
      hours: fillWeekdays(teamMember.hours ?? business.hours),
    },
  });
  const {control} = form;
  const usesBusinessHours = useWatch({control, name: 'usesBusinessHours'});

  function saveTeamMember({serviceIds, hours}) {
    return updateMutation.mutateAsync({
      serviceIds,
      hours: usesBusinessHours ? null : hours,
    });
  }

  return (
    <EditorForm
      form={form}
      successMessage="Services and hours saved"
      onSubmit={saveTeamMember}>
      <ListRow
        leading={<Avatar user={user} size={56} />}
        title={user.displayName}
        subtitle={joinDetails(`@${user.handle}`, business.name)}
        trailing={
          status === 'invited' && <StatusTag label="Invited" tone="warning" />
        }
        style={styles.summary}
      />
      <MemberServicesField
        control={control}
        label="Services"
        services={business.services}
      />
      <Field label="Working hours">
        <SwitchField
          control={control}
          name="usesBusinessHours"
          title="Same as the business"
          subtitle={
            usesBusinessHours
              ? formatOpenWeekdays(business.hours)
              : 'Clients can book the hours below while the business is open.'
          }
          rules={{onChange: () => form.clearErrors('hours')}}
        />
      </Field>
      {!usesBusinessHours && (
        <WeeklyHoursField
          control={control}
          closedLabel="Day off"
          emptyHint="Clients can't book someone who has every day off."
        />
      )}
      {!teamMember.isOwner && (
        <EndMembershipButton
          teamMember={teamMember}
          isOwnMembership={isOwnMembership}
        />
      )}
    </EditorForm>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: 0, paddingVertical: 0},
});
