import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { spacing } from '../theme/metrics';
import { ErrorViewsContext, useScrollToError } from './form/useScrollToError';

/** The scrolling content of a BottomSheet. */
export function SheetScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { contentRef, errorViews } = useScrollToError(scrollViewRef);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (contentRef.current === null) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottom = top + height + spacing.huge;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, bottom - nativeEvent.layout.height),
        });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // The decimal keypad of iOS has no key that closes it.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      // When the keyboard shrinks the sheet, Android keeps the focused input in view by itself.
      onLayout={Platform.OS === 'ios' ? scrollToFocusedInput : undefined}
    >
      <View ref={contentRef} style={styles.content}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
  },
});
