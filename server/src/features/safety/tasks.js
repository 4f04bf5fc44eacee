import {disconnectRoom, getUserRoom} from '../../realtime/rooms.js';

function disconnectUser({io}, {userId}) {
  disconnectRoom(io, getUserRoom(userId));
}

export const safetyTasks = {disconnectUser: {run: disconnectUser}};
