export const BOOKING_MESSAGES = {
  slot_unavailable: 'That time was just taken. Please pick another.',
  too_many_holds:
    'You have several times on hold already. Pay or cancel one in Bookings first.',
  booking_not_allowed: "This provider isn't taking bookings from you.",
  deposits_unavailable:
    "This provider can't take deposits right now. Message them to book.",
  payments_unavailable:
    "We can't reach our payment provider right now. Try again in a moment.",
  payment_failed: "We couldn't complete the payment. Please try again.",
  refund_changed:
    'What happens to the deposit has just changed. Check it and confirm again.',
  appointment_started:
    "This appointment has started, so it can't be cancelled.",
  reschedule_deadline_passed:
    "It's too late to move this booking here. Message your provider to ask.",
  action_not_allowed:
    "This booking has just changed, so that's no longer possible.",
};
