export const SAFETY_MESSAGES = {
  already_reviewed: "You've already reviewed this appointment.",
  review_not_allowed: 'You can review an appointment once it has taken place.',
  already_replied: "You've already replied to this review.",
  cannot_report_self: "You can't report something of your own.",
  cannot_block_self: "You can't block yourself.",
};
