import {emitToUsers} from '../../realtime/rooms.js';

export function emitMembershipChanged(io, teamMember) {
  const {id, businessId, userId, status, business} = teamMember;
  emitToUsers(io, [userId, business.ownerId], 'membership:changed', {
    teamMemberId: id,
    businessId,
    userId,
    status,
  });
}
