import {sendRequest} from './requests.js';

/** A Tuesday, the day after TEST_START_TIME. */
export const TEST_DATE = '2027-03-02';

export async function fetchBusiness(
  business,
  {user = business.owner, query} = {},
) {
  const response = await sendRequest('GET', `/businesses/${business.id}`, {
    user,
    query,
  });
  return response.body;
}

export function patchBusiness(business, body) {
  return sendRequest('PATCH', `/businesses/${business.id}`, {
    user: business.owner,
    body,
  });
}

export function patchTeamMember(member, body, user = member) {
  return sendRequest('PATCH', `/team-members/${member.teamMemberId}`, {
    user,
    body,
  });
}

export function deleteTeamMember(business, member) {
  return sendRequest('DELETE', `/team-members/${member.teamMemberId}`, {
    user: business.owner,
  });
}

/** @param {'accept' | 'decline' | 'leave'} action */
export function postMembershipAction(member, action) {
  return sendRequest('POST', `/team-members/${member.teamMemberId}/${action}`, {
    user: member,
  });
}

export async function fetchTestDateSlots(service, staffUser) {
  const response = await sendRequest('GET', `/services/${service.id}/slots`, {
    user: service.business.owner,
    query: {
      startDate: TEST_DATE,
      endDate: TEST_DATE,
      staffUserId: staffUser?.id,
    },
  });
  return response.body.days[0].slots;
}

export async function fetchCalendar(
  business,
  {user = business.owner, date = TEST_DATE, includeCancelled} = {},
) {
  const response = await sendRequest(
    'GET',
    `/businesses/${business.id}/calendar`,
    {
      user,
      query: {startDate: date, endDate: date, includeCancelled},
    },
  );
  return response.body;
}

export function listIds(records) {
  return records.map(({id}) => id);
}
