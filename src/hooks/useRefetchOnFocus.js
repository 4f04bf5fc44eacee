import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Refetches a stale query when the user returns to its screen. */
export function useRefetchOnFocus({isStale, refetch}) {
  const navigation = useNavigation();
  useEffect(
    () =>
      isStale
        ? navigation.addListener('focus', () => refetch({cancelRefetch: false}))
        : undefined,
    [navigation, isStale, refetch],
  );
}
