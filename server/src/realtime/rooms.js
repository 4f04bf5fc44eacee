export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

/** Emits to the users' sockets on every process. Call it after the commit. */
export function emitToUsers(io, userIds, eventName, payload) {
  const rooms = userIds.filter(Boolean).map(getUserRoom);
  // Socket.IO treats an empty room list as every socket.
  if (rooms.length > 0) {
    io.to(rooms).emit(eventName, payload);
  }
}

export function disconnectRoom(io, room) {
  io.in(room).disconnectSockets(true);
}
