import {
  useNavigation,
  useRoute,
  useScrollToTop,
} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';

/**
 * Returns `[focus, setFocus]`. A focus is the `{date, start?, staffUserId?}` in
 * view, and its `date` defaults to `today`. It is a route param, so that other
 * screens can set it.
 */
export function useCalendarFocus(today) {
  const navigation = useNavigation();
  const focusParam = useRoute().params?.focus;
  const focus = useMemo(
    () => ({date: today, ...focusParam}),
    [today, focusParam],
  );
  const setFocus = nextFocus => navigation.setParams({focus: nextFocus});
  // A press on the active tab returns to the current time.
  useScrollToTop(useRef({scrollToTop: () => setFocus({})}));

  // A calendar left open overnight does not stay on a past date.
  const previousToday = useRef(today);
  useEffect(() => {
    if (previousToday.current !== today && focus.date < today) {
      navigation.setParams({focus: {}});
    }
    previousToday.current = today;
  }, [today, focus.date, navigation]);

  return [focus, setFocus];
}
