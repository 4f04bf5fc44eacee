import {createUser} from './users.js';

export function inviteUser(server, {owner, business}, user) {
  return server.sendRequest('POST', `/businesses/${business.id}/team-members`, {
    login: owner.login,
    body: {handle: user.handle},
  });
}

/** A new user who has accepted an invite, with their `teamMemberId`. */
export async function createTeamMember(server, scenario, displayName) {
  const user = await createUser(server, {role: 'pro', displayName});
  const {id: teamMemberId} = await inviteUser(server, scenario, user);
  await server.sendRequest('POST', `/team-members/${teamMemberId}/accept`, {
    login: user.login,
  });
  return {...user, teamMemberId};
}

export function removeTeamMember(server, {owner}, {teamMemberId}) {
  return server.sendRequest('DELETE', `/team-members/${teamMemberId}`, {
    login: owner.login,
  });
}
