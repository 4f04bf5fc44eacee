import {announceClosure} from '../accountDeletion/closureEvents.js';

// The moderation script has no Socket.IO server, so a server's worker emits for it.
export const safetyTasks = {announceClosure: {run: announceClosure}};
