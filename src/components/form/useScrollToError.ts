import { createContext, useEffect, useReducer, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ScrollHandle } from '../../services/views';
import { toPoints } from '../../theme/metrics';
import { subscribeToInvalidSubmits } from '../../utils/invalidSubmits';

/** Leaves the label and the input above an error in view. */
const FIELD_HEIGHT = toPoints(140);

/** The mounted error messages of the nearest scroll view. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

interface ErrorScrolling {
  /** For the view that holds all the scrolling content. */
  contentRef: RefObject<View | null>;
  /** The value of ErrorViewsContext. */
  errorViews: Set<View>;
}

function measureTop(view: View, content: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(content, (_left, top) => resolve(top)),
  );
}

/** Scrolls to the topmost error after each invalid submit. */
export function useScrollToError(
  scrollViewRef: RefObject<ScrollHandle | null>,
): ErrorScrolling {
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  // A state update defers the measurement until the submit's errors are rendered.
  const [submitCount, countSubmit] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => subscribeToInvalidSubmits(countSubmit), []);
  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || errorViews.size === 0 || content === null) {
      return;
    }
    Promise.all([...errorViews].map(view => measureTop(view, content))).then(
      tops =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, Math.min(...tops) - FIELD_HEIGHT),
        }),
    );
  }, [submitCount, errorViews, scrollViewRef]);

  return { contentRef, errorViews };
}
