import {formatPrice} from '../../format/money';
import {formatCount} from '../../format/numbers';

const PROFILE_GROUP = {
  title: 'Your profile',
  consequences: [
    {
      icon: 'trash-outline',
      text: 'Your profile, posts, photos, videos, comments, likes, follows, tags and messages will be erased.',
    },
    {
      icon: 'eye-off-outline',
      text: 'Past appointments and reviews will stay, without your name or booking notes.',
    },
    {icon: 'log-out-outline', text: "You'll be signed out on every phone."},
  ],
};

function formatTotals(totals) {
  return totals
    .map(({amountCents, currency}) => formatPrice(amountCents, currency))
    .join(' and ');
}

function formatAppointmentCount(appointmentCount) {
  return formatCount(appointmentCount, 'upcoming appointment');
}

function buildClientGroup({appointmentCount, refundedDeposits, keptDeposits}) {
  return {
    title: 'Your bookings',
    consequences: [
      {
        icon: 'calendar-outline',
        text: `${formatAppointmentCount(appointmentCount)} will be cancelled.`,
      },
      refundedDeposits.length > 0 && {
        icon: 'card-outline',
        text: `You'll get back ${formatTotals(refundedDeposits)} in deposits.`,
      },
      keptDeposits.length > 0 && {
        icon: 'alert-circle-outline',
        color: 'danger',
        text: `You'll lose ${formatTotals(keptDeposits)} in deposits, because the refund deadline has passed.`,
      },
    ],
  };
}

function buildTeamMemberGroup({businessName, appointmentCount}) {
  return {
    title: 'Your team',
    consequences: [
      {
        icon: 'people-outline',
        text: `You'll leave the team at ${businessName}.`,
      },
      appointmentCount > 0 && {
        icon: 'calendar-outline',
        text: `${formatAppointmentCount(appointmentCount)} with you will stay on the owner's calendar, to be reassigned.`,
      },
    ],
  };
}

function buildOwnerGroup({
  businessName,
  appointmentCount,
  guestAppointmentCount,
  refundedDeposits,
  teamMemberCount,
}) {
  return {
    title: 'Your business',
    consequences: [
      {
        icon: 'storefront-outline',
        text: `${businessName} will close on Preen. Clients keep their booking history.`,
      },
      appointmentCount > 0 && {
        icon: 'calendar-outline',
        text: `${formatAppointmentCount(appointmentCount)} will be cancelled. Clients who booked in the app will be notified.`,
      },
      guestAppointmentCount > 0 && {
        icon: 'alert-circle-outline',
        color: 'danger',
        text: `We can't notify guests, and you have ${formatCount(guestAppointmentCount, 'guest booking')}. Contact them first: their details will be erased.`,
      },
      refundedDeposits.length > 0 && {
        icon: 'card-outline',
        text: `${formatTotals(refundedDeposits)} in deposits will be refunded to your clients.`,
      },
      teamMemberCount > 0 && {
        icon: 'people-outline',
        text: `${formatCount(teamMemberCount, 'team member')} will lose access to the calendar.`,
      },
    ],
  };
}

/** Turns a DeletionPreview into `{title, consequences}` groups for ConsequenceList. */
export function listConsequenceGroups({asOwner, asTeamMember, asClient}) {
  return [
    asOwner && buildOwnerGroup(asOwner),
    asTeamMember && buildTeamMemberGroup(asTeamMember),
    asClient.appointmentCount > 0 && buildClientGroup(asClient),
    PROFILE_GROUP,
  ].filter(Boolean);
}
