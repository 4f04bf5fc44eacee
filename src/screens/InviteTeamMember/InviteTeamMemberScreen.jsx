import {useForm} from 'react-hook-form';

import {InviteeField} from './InviteeField';
import {MemberServicesField} from '../../components/business/MemberServicesField';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {listActiveServices} from '../../components/business/service/serviceFilters';
import {EditorForm} from '../../components/form/EditorForm';
import {Notice} from '../../components/Notice';
import {useInviteTeamMemberMutation} from '../../queries/team';

function InviteForm({business}) {
  const inviteMutation = useInviteTeamMemberMutation(business.id);
  const services = listActiveServices(business);
  const form = useForm({
    defaultValues: {handle: '', serviceIds: services.map(({id}) => id)},
  });
  return (
    <EditorForm
      form={form}
      submitLabel="Send invite"
      successMessage="Invite sent"
      onSubmit={inviteMutation.mutateAsync}>
      <InviteeField form={form} staff={business.staff} />
      <MemberServicesField
        control={form.control}
        label="Services they perform"
        services={services}
      />
      <Notice
        icon="lock-closed-outline"
        message="They see only their own calendar, and can't change prices, deposits or settings."
      />
    </EditorForm>
  );
}

export function InviteTeamMemberScreen() {
  return (
    <OwnerScreen title="Invite to your team">
      {business => <InviteForm business={business} />}
    </OwnerScreen>
  );
}
