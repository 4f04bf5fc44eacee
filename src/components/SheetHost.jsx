import {PortalProvider} from '@gorhom/portal';
import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const SetOpenSheetCountContext = createContext(null);

/** Hides the screens from screen readers while `isOpen`. */
export function useModalPresence(isOpen) {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Renders bottom sheets above `children`. */
export function SheetHost({children}) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
