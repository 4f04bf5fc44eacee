import {emitToUsers} from '../../realtime/rooms.js';
import {listStaff} from '../teams/listStaff.js';

/** Reports a change of settings or services to all staff. Call it after the commit. */
export async function emitBusinessChanged({db, io}, businessId) {
  const staff = await listStaff(db, businessId);
  const staffUserIds = staff.map(({user}) => user.id);
  emitToUsers(io, staffUserIds, 'business:changed', {businessId});
}
