import {hasOpeningHours} from './refreshListing.js';

function getPayoutStatus({stripeAccountId, canReceiveTransfers}) {
  if (canReceiveTransfers) {
    return 'active';
  }
  return stripeAccountId ? 'pending' : 'not_started';
}

function buildChecklist({hours, coverKey, description}, services) {
  const activeServices = services.filter(({active}) => active);
  const hasService = activeServices.length > 0;
  const hasUnstaffedService = activeServices.some(
    ({staffUserIds}) => staffUserIds.length === 0,
  );
  return [
    {step: 'hours', isRequired: true, isDone: hasOpeningHours(hours)},
    {step: 'service', isRequired: true, isDone: hasService},
    ...(hasUnstaffedService
      ? [{step: 'staff', isRequired: false, isDone: false}]
      : []),
    {step: 'cover', isRequired: false, isDone: coverKey !== null},
    {step: 'description', isRequired: false, isDone: description !== null},
  ];
}

/** Returns the fields of businessSchema that only the owner receives. */
export function buildOwnerFields(business, services) {
  return {
    coverKey: business.coverKey,
    minNoticeMinutes: business.minNoticeMinutes,
    isCurrencyFixed: services.length > 0,
    stripeAccountId: business.stripeAccountId,
    canReceiveTransfers: business.canReceiveTransfers,
    payoutStatus: getPayoutStatus(business),
    checklist: buildChecklist(business, services),
  };
}
