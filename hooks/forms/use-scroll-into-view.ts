import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

type ScrollIntoView = (view: Pick<View, 'measureLayout'> | null) => void;

// Leaves room for the label above an input.
const TOP_MARGIN = 48;

/** Scrolls the enclosing form or sheet to a descendant view. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** `contentRef` belongs on the only child of the scroll view. */
export function useScrollIntoView<Scrollable extends Pick<ScrollView, 'scrollTo'>>(): {
  scrollViewRef: RefObject<Scrollable | null>;
  contentRef: RefObject<View | null>;
  scrollIntoView: ScrollIntoView;
} {
  const scrollViewRef = useRef<Scrollable>(null);
  const contentRef = useRef<View>(null);
  const scrollIntoView = useCallback<ScrollIntoView>((view) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
    );
  }, []);
  return { scrollViewRef, contentRef, scrollIntoView };
}
