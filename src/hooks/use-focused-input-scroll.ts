import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import type { ScrollHandler } from './use-screen-scroll';

/** Shows the field's border and a line of validation message under the input. */
const BOTTOM_MARGIN = 40;

type ScrollProps = Pick<
  ScrollViewProps,
  'innerViewRef' | 'onLayout' | 'onScroll' | 'scrollEventThrottle'
> & {
  ref: RefObject<ScrollView | null>;
};

/**
 * Returns the props with which a scroll view reveals its focused input once the keyboard has
 * shrunk it. Android does that by itself; iOS does not.
 */
export function useFocusedInputScroll(onScroll?: ScrollHandler): ScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function revealInput(_left: number, top: number, _width: number, height: number): void {
      const minTop = top + height + BOTTOM_MARGIN - viewportRef.current.height;
      if (minTop > viewportRef.current.top) scrollViewRef.current?.scrollTo({ y: minTop });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // An input outside this scroll view cannot be measured, so revealInput is not called for it.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealInput);
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll: (event) => {
      viewportRef.current.top = event.nativeEvent.contentOffset.y;
      onScroll?.(event);
    },
  };
}
