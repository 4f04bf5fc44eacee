import {
  acceptTeamInvite,
  declineTeamInvite,
  leaveTeam,
  removeTeamMember,
  updateTeamMember,
} from './changeMembership.js';
import {
  getTeamMember,
  listTeamInvites,
  listTeamMembers,
} from './getTeamMembers.js';
import {inviteTeamMember} from './inviteTeamMember.js';
import {
  teamInviteSchema,
  teamMemberSchema,
  teamMemberUpdateSchema,
} from './schemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {idParamsSchema} from '../../http/schemas.js';

const teamMemberPageSchema = createPageSchema(teamMemberSchema);

function createMembershipHandler(useCase) {
  return (dependencies, {caller, params, body}) =>
    useCase(dependencies, {caller, teamMemberId: params.id, ...body});
}

export const teamRoutes = [
  {
    method: 'post',
    path: '/businesses/{id}/team-members',
    operationId: 'inviteTeamMember',
    summary: 'Invite a user, or a former member, to the team by handle',
    params: idParamsSchema,
    body: teamInviteSchema,
    response: teamMemberSchema,
    status: 201,
    handle: (dependencies, {caller, params, body}) =>
      inviteTeamMember(dependencies, {caller, businessId: params.id, ...body}),
  },
  {
    method: 'get',
    path: '/businesses/{id}/team-members',
    operationId: 'listTeamMembers',
    summary:
      'List active and invited members, oldest first. A team member gets only their own record',
    params: idParamsSchema,
    query: createPageQuerySchema(),
    response: teamMemberPageSchema,
    handle: (dependencies, {caller, params, query}) =>
      listTeamMembers(dependencies, {caller, businessId: params.id, ...query}),
  },
  {
    method: 'get',
    path: '/me/team-invites',
    operationId: 'listTeamInvites',
    summary: "List the caller's pending invites, oldest first",
    query: createPageQuerySchema(),
    response: teamMemberPageSchema,
    handle: (dependencies, {caller, query}) =>
      listTeamInvites(dependencies, {caller, ...query}),
  },
  {
    method: 'get',
    path: '/team-members/{id}',
    operationId: 'getTeamMember',
    summary: 'Get a membership or invite, as its user or the owner',
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: createMembershipHandler(getTeamMember),
  },
  {
    method: 'patch',
    path: '/team-members/{id}',
    operationId: 'updateTeamMember',
    summary:
      "Change a member's services and hours, as that member or the owner",
    params: idParamsSchema,
    body: teamMemberUpdateSchema,
    response: teamMemberSchema,
    handle: createMembershipHandler(updateTeamMember),
  },
  {
    method: 'delete',
    path: '/team-members/{id}',
    operationId: 'removeTeamMember',
    summary: 'Remove a member or withdraw an invite, as the owner',
    params: idParamsSchema,
    handle: createMembershipHandler(removeTeamMember),
  },
  {
    method: 'post',
    path: '/team-members/{id}/accept',
    operationId: 'acceptTeamInvite',
    summary: "Accept the caller's invite",
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: createMembershipHandler(acceptTeamInvite),
  },
  {
    method: 'post',
    path: '/team-members/{id}/decline',
    operationId: 'declineTeamInvite',
    summary: "Decline the caller's invite",
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: createMembershipHandler(declineTeamInvite),
  },
  {
    method: 'post',
    path: '/team-members/{id}/leave',
    operationId: 'leaveTeam',
    summary: "End the caller's membership",
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: createMembershipHandler(leaveTeam),
  },
];
