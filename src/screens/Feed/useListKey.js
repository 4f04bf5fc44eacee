import {useState} from 'react';

/**
 * The list keeps its visible post in position when newer ones arrive. While
 * `isAtTop`, a new `firstItemId` changes this key, so the list starts from it.
 */
export function useListKey({firstItemId, isAtTop}) {
  const [state, setState] = useState({firstItemId, key: 0});
  if (state.firstItemId !== firstItemId) {
    const shouldReset = isAtTop && state.firstItemId !== undefined;
    setState({firstItemId, key: shouldReset ? state.key + 1 : state.key});
  }
  return state.key;
}
