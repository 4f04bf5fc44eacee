import {DetailsStep} from './DetailsStep';
import {FinishedStep} from './FinishedStep';
import {HoursStep} from './HoursStep';
import {ServiceStep} from './ServiceStep';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {listActiveServices} from '../../components/business/service/serviceFilters';
import {Screen} from '../../components/Screen';
import {BackButton, ScreenHeader} from '../../components/ScreenHeader';
import {listOpenWeekdays} from '../../format/businessSettings';
import {useCurrentUser} from '../../queries/currentUser';

const HEADER_PROPS = {
  title: 'Set up your business',
  left: <BackButton icon="close" label="Close set-up" />,
};

// The step follows from what is saved, so set-up resumes on any phone.
function renderStep(business) {
  if (listOpenWeekdays(business.hours).length === 0) {
    return <HoursStep business={business} />;
  }
  const [service] = listActiveServices(business);
  return service ? (
    <FinishedStep business={business} service={service} />
  ) : (
    <ServiceStep business={business} />
  );
}

export function BusinessSetupScreen() {
  return useCurrentUser().business ? (
    <OwnerScreen {...HEADER_PROPS}>{renderStep}</OwnerScreen>
  ) : (
    <Screen>
      <ScreenHeader {...HEADER_PROPS} />
      <DetailsStep />
    </Screen>
  );
}
