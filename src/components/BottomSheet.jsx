import {Portal} from '@gorhom/portal';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useId, useState} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

import {useModalPresence} from './SheetHost';
import {SheetPanel} from './SheetPanel';

/**
 * A draggable sheet that is as tall as its content and scrolls beyond that.
 * Android's back button, the scrim and leaving the screen all call `onClose`.
 * The content renders in a portal, so it sees no context of the screen. See
 * SheetPanel for the other props.
 */
export function BottomSheet({isOpen, onClose, ...panelProps}) {
  const navigation = useNavigation();
  const [isMounted, setIsMounted] = useState(isOpen);
  // The portal host renders its nodes as a list, and adds no keys.
  const panelKey = useId();
  const closeSheet = useEffectEvent(onClose);
  const isCovered = useModalPresence(isOpen);

  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return navigation.addListener('blur', () => closeSheet());
  }, [isOpen, navigation]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel
        key={panelKey}
        isOpen={isOpen}
        isCovered={isCovered}
        onClose={onClose}
        onHidden={() => setIsMounted(false)}
        {...panelProps}
      />
    </Portal>
  );
}
