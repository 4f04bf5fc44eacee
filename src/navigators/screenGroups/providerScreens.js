import {ProviderScreen} from '../../screens/Provider/ProviderScreen';
import {WriteReviewScreen} from '../../screens/WriteReview/WriteReviewScreen';

export const PROVIDER_SCREENS = [
  {
    name: 'Provider',
    component: ProviderScreen,
    path: 'businesses/:businessId',
    idParam: 'businessId',
  },
  {
    name: 'WriteReview',
    component: WriteReviewScreen,
    path: 'bookings/:appointmentId/review',
    idParam: 'appointmentId',
  },
];
