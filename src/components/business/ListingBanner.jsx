import {useNavigation} from '@react-navigation/native';

import {CHECKLIST_STEPS} from './checklistSteps';
import {useBusinessQuery} from '../../queries/businesses';
import {useCurrentUser} from '../../queries/currentUser';
import {Notice} from '../Notice';

function MissingStepsNotice({businessId, style}) {
  const navigation = useNavigation();
  const {checklist = [], services} = useBusinessQuery(businessId).data ?? {};
  const requirements = checklist
    .filter(({isRequired, isDone}) => isRequired && !isDone)
    .map(({step}) => CHECKLIST_STEPS[step].requirement);
  if (requirements.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      title="Clients can't book you yet"
      message={`Add ${requirements.join(' and ')}.`}
      actionLabel="Finish"
      style={style}
      onActionPress={() =>
        navigation.navigate(
          services.length === 0 ? 'BusinessSetup' : 'BusinessSettings',
        )
      }
    />
  );
}

/** Tells an owner what keeps their business unlisted. Renders nothing otherwise. */
export function ListingBanner({style}) {
  const {business} = useCurrentUser();
  return business?.isOwner ? (
    <MissingStepsNotice businessId={business.id} style={style} />
  ) : null;
}
