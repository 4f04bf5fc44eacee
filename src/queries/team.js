import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  BUSINESS_DEPENDENT_KEYS,
  invalidateResources,
  QUERY_KEYS,
} from './queryKeys';
import {usePaginatedQuery} from './usePaginatedQuery';
import {apiClient} from '../api/client';

/** Pages of TeamMember, active and invited, the owner first. */
export function useTeamMembersQuery(businessId) {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.team, 'members', businessId],
    path: `/businesses/${businessId}/team-members`,
  });
}

/** Pages of TeamMember: the user's own pending invites. */
export function useTeamInvitesQuery() {
  return usePaginatedQuery({
    queryKey: [QUERY_KEYS.team, 'invites'],
    path: '/me/team-invites',
  });
}

export function useTeamMemberQuery(teamMemberId) {
  return useQuery({
    queryKey: [QUERY_KEYS.team, 'member', teamMemberId],
    /** @returns {Promise<import('../api/schema').components['schemas']['TeamMember']>} */
    queryFn: ({signal}) =>
      apiClient.get(`/team-members/${teamMemberId}`, {signal}),
    // A form copies the record once, so it must not start from a cached one.
    gcTime: 0,
  });
}

/** Stays pending until the user's membership and the team have been fetched again. */
function useMembershipMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateResources(queryClient, BUSINESS_DEPENDENT_KEYS),
  });
}

export function useInviteTeamMemberMutation(businessId) {
  return useMembershipMutation(invite =>
    apiClient.post(`/businesses/${businessId}/team-members`, invite),
  );
}

export function useUpdateTeamMemberMutation(teamMemberId) {
  return useMembershipMutation(changes =>
    apiClient.patch(`/team-members/${teamMemberId}`, changes),
  );
}

/** Removes a member, or withdraws an invite. The variable is the teamMemberId. */
export function useRemoveTeamMemberMutation() {
  return useMembershipMutation(teamMemberId =>
    apiClient.delete(`/team-members/${teamMemberId}`),
  );
}

/**
 * Changes the user's own membership. The variable is its teamMemberId.
 * @param {'accept' | 'decline' | 'leave'} action
 */
export function useOwnMembershipMutation(action) {
  return useMembershipMutation(teamMemberId =>
    apiClient.post(`/team-members/${teamMemberId}/${action}`),
  );
}
