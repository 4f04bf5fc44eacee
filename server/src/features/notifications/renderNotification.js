import {formatAppointmentTime, formatExcerpt} from './textFormats.js';
import {formatPrice} from '../../currencies.js';

/** Returns the phrases that describe the row's appointment to its recipient. */
function describeAppointment(row) {
  const {userId, appointment, business, clientName, staffName} = row;
  const isClient = appointment.clientUserId === userId;
  const customerName = clientName ?? appointment.guestName ?? 'a former client';
  return {
    isClient,
    service: isClient
      ? `${appointment.serviceName} at ${business.name}`
      : `${appointment.serviceName} for ${customerName}`,
    time: formatAppointmentTime(
      row.appointmentStart,
      business.timezone,
      row.clock,
    ),
    staffSuffix:
      staffName && appointment.staffUserId !== userId
        ? ` with ${staffName}`
        : '',
  };
}

function createAppointmentRenderer(renderText) {
  return row => ({
    ...renderText(describeAppointment(row), row.appointment),
    link: `preen://bookings/${row.appointment.id}`,
  });
}

const RENDERER_BY_TYPE = {
  booked: createAppointmentRenderer(
    ({isClient, service, time, staffSuffix}) => ({
      title: isClient ? 'Booking confirmed' : 'New booking',
      body: `${service} on ${time}${staffSuffix}.`,
    }),
  ),
  rescheduled: createAppointmentRenderer(({service, time, staffSuffix}) => ({
    title: 'Appointment rescheduled',
    body: `${service} is now on ${time}${staffSuffix}.`,
  })),
  cancelled: createAppointmentRenderer(({service, time}) => ({
    title: 'Appointment cancelled',
    body: `${service} on ${time} was cancelled.`,
  })),
  refunded: createAppointmentRenderer(
    ({service}, {depositCents, currency}) => ({
      title: 'Deposit refunded',
      body: `The ${formatPrice(depositCents, currency)} deposit for ${service} was refunded. It can take 5–10 business days to reach the card.`,
    }),
  ),
  refund_failed: createAppointmentRenderer(
    ({isClient, service}, {depositCents, currency}) => ({
      title: 'Refund failed',
      body: `The ${formatPrice(depositCents, currency)} deposit for ${service} couldn't be refunded. ${isClient ? 'Ask your provider' : 'Open the booking'} to send it again.`,
    }),
  ),
  reminder: createAppointmentRenderer(({service, time, staffSuffix}) => ({
    title: 'Appointment reminder',
    body: `${service} is coming up on ${time}${staffSuffix}.`,
  })),
  team_invite: ({business}) => ({
    title: 'Team invite',
    body: `${business.name} invited you to join the team.`,
    link: 'preen://team-invites',
  }),
  tag: ({actor, post}) => ({
    title: 'You were tagged',
    body: `${actor.displayName} tagged you in a look.`,
    link: `preen://posts/${post.id}`,
  }),
  comment: ({actor, post, commentBody, details}) => ({
    title: details?.isReply ? 'New reply' : 'New comment',
    body: `${actor.displayName} ${details?.isReply ? 'replied to your comment' : 'commented'}: ${formatExcerpt(commentBody)}`,
    link: `preen://posts/${post.id}/comments`,
  }),
  follow: ({actor}) => ({
    title: 'New follower',
    body: `${actor.displayName} started following you.`,
    link: `preen://users/${actor.id}`,
  }),
  review: ({actor, business, rating}) => ({
    title: 'New review',
    body: `${actor?.displayName ?? 'A former client'} left ${business.name} a ${rating}-star review.`,
    link: `preen://businesses/${business.id}?tab=reviews`,
  }),
};

/** Returns `{title, body, link}` for a row of buildNotificationQuery. */
export function renderNotification(row) {
  return RENDERER_BY_TYPE[row.type](row);
}

/** Returns the payload that a device displays for the row. */
export function renderPush(row) {
  const {title, body, link} = renderNotification(row);
  return {title, body, data: {notificationId: row.id, link}};
}
