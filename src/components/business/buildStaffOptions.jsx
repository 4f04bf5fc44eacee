import {Avatar} from '../Avatar';

export function buildStaffOptions(users) {
  return users.map(user => ({
    value: user.id,
    title: user.displayName,
    leading: <Avatar user={user} size={32} />,
  }));
}
