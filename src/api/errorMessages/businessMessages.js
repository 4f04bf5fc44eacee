export const BUSINESS_MESSAGES = {};
