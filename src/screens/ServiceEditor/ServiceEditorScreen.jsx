import {useWatch} from 'react-hook-form';

import {DepositFields} from './DepositFields';
import {buildStaffOptions} from '../../components/business/buildStaffOptions';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {ServiceFields} from '../../components/business/service/ServiceFields';
import {useServiceForm} from '../../components/business/service/useServiceForm';
import {CheckboxListField} from '../../components/form/CheckboxListField';
import {EditorForm} from '../../components/form/EditorForm';
import {SwitchField} from '../../components/form/SwitchField';
import {Notice} from '../../components/Notice';

function VisibilityField({control, business, service}) {
  const isActive = useWatch({control, name: 'active'});
  const hasOtherActiveService = business.services.some(
    ({id, active}) => active && id !== service.id,
  );
  return (
    <>
      <SwitchField
        control={control}
        name="active"
        title="Show to clients"
        subtitle={
          isActive
            ? 'Switch off to hide it from your profile.'
            : 'Hidden. Appointments already booked stay.'
        }
      />
      {!isActive && !hasOtherActiveService && (
        <Notice
          tone="warning"
          message="With no service showing, your business isn't listed in Discover."
        />
      )}
    </>
  );
}

function ServiceForm({business, service}) {
  const {form, saveService} = useServiceForm(business, service);
  const hasTeam = business.staff.length > 1;
  const isStaffRequired = !service && hasTeam;
  const hasStaffChoice =
    hasTeam || form.formState.defaultValues.staffUserIds.length === 0;
  return (
    <EditorForm
      form={form}
      submitLabel={service ? 'Save' : 'Add service'}
      successMessage={service ? 'Service saved' : 'Service added'}
      onSubmit={saveService}>
      {service && (
        <VisibilityField
          control={form.control}
          business={business}
          service={service}
        />
      )}
      <ServiceFields form={form} business={business} />
      <DepositFields
        form={form}
        business={business}
        hasSavedDeposit={service?.depositCents > 0}
      />
      {hasStaffChoice && (
        <CheckboxListField
          control={form.control}
          name="staffUserIds"
          label="Who performs it"
          allLabel="Everyone"
          emptyHint="Clients can't book it until someone performs it."
          rules={{required: isStaffRequired && 'Choose at least one person.'}}
          options={buildStaffOptions(business.staff)}
        />
      )}
    </EditorForm>
  );
}

/** Edits the service `serviceId`, or adds one without that param. */
export function ServiceEditorScreen({route}) {
  const serviceId = route.params?.serviceId;
  return (
    <OwnerScreen title={serviceId ? 'Edit service' : 'New service'}>
      {business => (
        <ServiceForm
          business={business}
          service={business.services.find(({id}) => id === serviceId)}
        />
      )}
    </OwnerScreen>
  );
}
