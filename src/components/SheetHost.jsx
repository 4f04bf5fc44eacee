import {PortalProvider} from '@gorhom/portal';
import {createContext, useContext, useEffect, useId, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const OpenSheetIdsContext = createContext(null);

/** Hides the screens from screen readers while `isOpen`. Returns true if a later sheet is open above. */
export function useModalPresence(isOpen) {
  const [openSheetIds, setOpenSheetIds] = useContext(OpenSheetIdsContext);
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);
  return openSheetIds.slice(0, -1).includes(sheetId);
}

/** Renders bottom sheets above `children`. */
export function SheetHost({children}) {
  const [openSheetIds, setOpenSheetIds] = useState([]);
  return (
    <OpenSheetIdsContext value={[openSheetIds, setOpenSheetIds]}>
      <PortalProvider>
        <View
          aria-hidden={openSheetIds.length > 0}
          collapsable={false}
          style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetIdsContext>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
