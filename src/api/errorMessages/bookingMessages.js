export const BOOKING_MESSAGES = {};
