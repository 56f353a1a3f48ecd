import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNativeViews } from '../hooks/useNativeViews';
import type { ScrollHandle } from '../services/views';
import { sizes, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { ErrorViewsContext, useScrollToError } from './form/useScrollToError';
import { Column } from './Layout';

/** Padding and width of a screen's scrolling content, for a list that scrolls by itself. */
export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  gap: spacing.large,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.large,
  paddingBottom: spacing.huge,
};

function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { FormScrollView } = useNativeViews();
  const scrollViewRef = useRef<ScrollHandle>(null);
  const { contentRef, errorViews } = useScrollToError(scrollViewRef);
  return (
    <FormScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContainer}
    >
      <View ref={contentRef} style={screenContentStyle}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </FormScrollView>
  );
}

interface ScreenProps {
  header: ReactNode;
  /** The main actions, fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when children scroll by themselves, as a list does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    // The keyboard covers the home bar, so its inset is subtracted while the keyboard is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      <View style={styles.body}>
        {isScrollable ? (
          <ScreenScrollView>{children}</ScreenScrollView>
        ) : (
          children
        )}
      </View>
      <View
        style={[
          Boolean(footer) && styles.footer,
          { paddingBottom: bottomInset },
        ]}
      >
        {Boolean(footer) && (
          <Column gap="small" style={styles.footerContent}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screen },
    body: { flex: 1 },
    scrollContainer: { flexGrow: 1 },
    footer: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    footerContent: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.medium,
    },
  }),
);
