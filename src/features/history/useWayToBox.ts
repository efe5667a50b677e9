import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

const BOX_HEIGHT = 290;
/** Enough to show the latest message above the steps still to come. */
const TIMELINE_IN_VIEW = 290;

interface WayToBox {
  pageProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** For all that stands above the message box. */
  aboveProps: Pick<ViewProps, 'onLayout' | 'onTouchStart'>;
  goToBox: () => void;
  stayAtBox: () => void;
}

/** Brings the message box into view, and keeps it there while the timeline above it grows. */
export function useWayToBox(startsThere: boolean): WayToBox {
  const page = useRef<ScrollView>(null);
  const box = useRef({ top: 0, pageHeight: Infinity, isFollowed: startsThere });

  function goToBox(): void {
    box.current.isFollowed = true;
    const lead = Math.max(0, Math.min(TIMELINE_IN_VIEW, box.current.pageHeight - BOX_HEIGHT));
    page.current?.scrollTo({ y: Math.max(0, box.current.top - lead), animated: false });
  }

  return {
    goToBox,
    stayAtBox: () => void (box.current.isFollowed = true),
    pageProps: {
      ref: page,
      scrollEventThrottle: 100,
      onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
        const below = box.current.top - contentOffset.y;
        box.current.pageHeight = layoutMeasurement.height;
        if (below > layoutMeasurement.height || below < -BOX_HEIGHT) box.current.isFollowed = false;
      },
    },
    aboveProps: {
      onTouchStart: () => void (box.current.isFollowed = false),
      onLayout({ nativeEvent }) {
        box.current.top = nativeEvent.layout.height;
        if (box.current.isFollowed) goToBox();
      },
    },
  };
}
