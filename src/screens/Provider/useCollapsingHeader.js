import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {useHeaderMetrics} from './useHeaderMetrics';
import {useReducedMotion} from '../../hooks/useReducedMotion';

// Scroll offsets are rounded to physical pixels.
const OFFSET_TOLERANCE = 1;

/** Ignores the zero height that a screen reports while another covers it. */
function createLayoutHandler(setHeight) {
  return ({nativeEvent: {layout}}) => {
    if (layout.height > 0) {
      setHeight(layout.height);
    }
  };
}

/**
 * Tracks the list's header as it scrolls under the top bar: `isCollapsed` once
 * the gallery has, and `areTabsPinned` once all of it has. Scrolls to the tabs
 * whenever `requestedTab` is set or changes.
 */
export function useCollapsingHeader(requestedTab) {
  const listRef = useRef(null);
  const isReducedMotion = useReducedMotion();
  const {galleryHeight, topBarHeight} = useHeaderMetrics();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const isMeasured = headerHeight > 0 && viewportHeight > 0;
  const tabsOffset = headerHeight - topBarHeight;

  function scrollToTabs() {
    listRef.current.scrollToOffset({
      offset: tabsOffset,
      animated: !isReducedMotion && !areTabsPinned,
    });
  }

  function handleScroll({nativeEvent}) {
    const offset = nativeEvent.contentOffset.y + OFFSET_TOLERANCE;
    setIsCollapsed(offset >= galleryHeight - topBarHeight);
    setAreTabsPinned(isMeasured && offset >= tabsOffset);
  }

  const revealTab = useEffectEvent(scrollToTabs);
  useEffect(() => {
    if (requestedTab && isMeasured) {
      revealTab();
    }
  }, [requestedTab, isMeasured]);

  return {
    isCollapsed,
    areTabsPinned,
    scrollToTabs,
    onHeaderLayout: createLayoutHandler(setHeaderHeight),
    listProps: {
      ref: listRef,
      // A short tab stays scrollable, so that the tabs do not move when it is selected.
      contentContainerStyle: isMeasured && {
        minHeight: tabsOffset + viewportHeight,
      },
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onLayout: createLayoutHandler(setViewportHeight),
    },
  };
}
