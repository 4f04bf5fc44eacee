export const POST_MESSAGES = {};
