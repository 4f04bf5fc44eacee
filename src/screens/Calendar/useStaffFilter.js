import {useState} from 'react';

import {findStaffUser} from '../../components/calendar/schedule';
import {useCurrentUser} from '../../queries/currentUser';

/** The staff filter that shows the whole team. Any other is a user's id. */
export const EVERYONE = 'everyone';

/**
 * Returns `[staffFilter, setStaffFilter]` for the week view. Unless it is EVERYONE, it
 * follows `focus.staffUserId`, and it falls back to the user if `calendar` has no such column.
 */
export function useStaffFilter(calendar, focus) {
  const currentUserId = useCurrentUser().id;
  const [staffFilter, setStaffFilter] = useState(currentUserId);
  const [previousFocus, setPreviousFocus] = useState(focus);
  if (focus !== previousFocus) {
    setPreviousFocus(focus);
    if (focus.staffUserId && staffFilter !== EVERYONE) {
      setStaffFilter(focus.staffUserId);
    }
  }
  const isValid =
    staffFilter === EVERYONE ||
    (calendar && findStaffUser(calendar, staffFilter));
  return [isValid ? staffFilter : currentUserId, setStaffFilter];
}
