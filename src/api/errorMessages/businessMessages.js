import LIMITS from '../limits.json';

export const BUSINESS_MESSAGES = {
  unknown_address:
    "We can't find that address. Add its postcode or the nearest town.",
  ambiguous_address:
    'Several places have that name. Choose yours, or add the postcode.',
  already_in_business:
    'You already work at a business. You can be part of one at a time.',
  invalid_timezone: "We can't use that time zone. Choose a nearby city.",
  currency_fixed: "The currency can't change once you have a service.",
  overlapping_interval: 'These hours start before the earlier ones end.',
  empty_interval: 'The start and end are the same. Change one of them.',
  deposit_exceeds_price: "The deposit can't be more than the price.",
  deposit_below_minimum: "That's too small for a card payment.",
  payouts_required: 'Finish setting up payouts to take this deposit.',
  payout_account_rejected:
    "Stripe can't set up payouts for this business. Check that it has an e-mail in Contact and address, or contact support.",
  too_many_services: `You've reached the limit of ${LIMITS.maxServiceCount} services. Edit one you no longer offer.`,
  unknown_staff: 'Someone you chose has left the team. Choose again.',
  unknown_handle: 'Nobody has that handle. Check the spelling.',
  already_invited: "You've already invited them.",
  already_in_team: "They're already on your team.",
  invitee_owns_business: "They run their own business, so they can't join.",
  too_many_team_members: `A team can have up to ${LIMITS.maxTeamSize} people.`,
  invite_unavailable: 'This invite is no longer open.',
  team_member_removed: "They're no longer on the team.",
};
