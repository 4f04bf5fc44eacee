import {fetchServiceSlots} from './bookings.js';
import {fetchBody, sendRequest} from './requests.js';

/** A Tuesday, the day after TEST_START_TIME. */
export const TEST_DATE = '2027-03-02';

export function fetchBusiness(business, {user = business.owner, query} = {}) {
  return fetchBody(user, `/businesses/${business.id}`, query);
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

export function fetchTestDateSlots(service, staffUser) {
  return fetchServiceSlots(service, {
    date: TEST_DATE,
    staffUserId: staffUser?.id,
  });
}

export function fetchCalendar(
  business,
  {user = business.owner, date = TEST_DATE, includeCancelled} = {},
) {
  return fetchBody(user, `/businesses/${business.id}/calendar`, {
    startDate: date,
    endDate: date,
    includeCancelled,
  });
}
