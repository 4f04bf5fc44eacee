import {pushUnreadMessage} from './messagePushes.js';

export const chatTasks = {pushUnreadMessage: {run: pushUnreadMessage}};
