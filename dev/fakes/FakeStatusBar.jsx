import {createContext, useContext, useEffect} from 'react';

export const SetStatusBarEntriesContext = createContext(null);

/** As React Native's StatusBar: the last one to mount or change sets the style. */
export function FakeStatusBar({barStyle}) {
  const setEntries = useContext(SetStatusBarEntriesContext);
  useEffect(() => {
    const entry = {barStyle};
    setEntries(entries => [...entries, entry]);
    return () =>
      setEntries(entries => entries.filter(other => other !== entry));
  }, [barStyle, setEntries]);
  return null;
}
