import { useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';
import type { FormScrollViewProps } from '../../views';

const NO_INSET = { bottom: 0 };
/** Keeps the error under the focused field in view. */
const FIELD_MARGIN = 32;

/**
 * Screen shrinks this view to lift its footer above the keyboard, so the view needs no keyboard inset.
 * Android then scrolls to the focused field by itself. On iOS the library does, but assumes that the
 * view fills the window: extraHeight makes up for the header and the footer.
 */
export function FormScrollView({
  ref,
  ...props
}: FormScrollViewProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const [heightWithoutKeyboard, setHeightWithoutKeyboard] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollView>(null);
  useImperativeHandle(ref, () => ({
    scrollTo: ({ y }) => scrollViewRef.current?.scrollToPosition(0, y),
  }));

  return (
    <KeyboardAwareScrollView
      {...props}
      ref={scrollViewRef}
      contentInset={NO_INSET}
      enableResetScrollToCoords={false}
      extraHeight={
        Math.max(0, windowHeight - heightWithoutKeyboard) + FIELD_MARGIN
      }
      // The decimal keypad of iOS has no key that closes it.
      keyboardDismissMode="on-drag"
      onLayout={({ nativeEvent: { layout } }) =>
        setHeightWithoutKeyboard(height => Math.max(height, layout.height))
      }
    />
  );
}
