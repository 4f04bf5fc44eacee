export const SAFETY_MESSAGES = {};
