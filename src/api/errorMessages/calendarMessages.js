export const CALENDAR_MESSAGES = {};
