import LockOpen from 'lucide-react-native/icons/lock-open';
import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Headline } from './Headline';
import { LogoCover } from './LogoCover';

export interface AppLockControls {
  isLocked: boolean;
  isInForeground: boolean;
  onTouch: () => void;
  onUnlockPress: () => void;
}

/** Null while signed out. */
export const AppLockContext = createContext<AppLockControls | null>(null);

/** While the app is locked, Android's back button leaves it instead of acting behind the lock. */
export function useLockedBackAction(): (() => void) | undefined {
  const controls = useContext(AppLockContext);
  return controls?.isLocked ? () => BackHandler.exitApp() : undefined;
}

function LockCover({
  onUnlockPress,
}: {
  onUnlockPress: () => void;
}): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.cover,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Column fill style={styles.coverContent}>
        <Column fill justify="center">
          <Headline title={t('lock.title')} message={t('lock.message')} />
        </Column>
        <Button
          label={t('lock.unlock')}
          glyph={LockOpen}
          onPress={onUnlockPress}
        />
      </Column>
    </View>
  );
}

/**
 * Hides children while the app is locked or in the app switcher. They stay mounted, so no input is lost.
 * A native modal is drawn above the app's root, so the content of every modal needs a gate of its own.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const controls = useContext(AppLockContext);
  if (controls === null) {
    return children;
  }
  const { isLocked, isInForeground, onTouch, onUnlockPress } = controls;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        onTouchStart={onTouch}
        style={isLocked ? styles.lockedContent : styles.content}
      >
        {children}
      </View>
      {isLocked && <LockCover onUnlockPress={onUnlockPress} />}
      {!isLocked && !isInForeground && <LogoCover />}
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    content: { flex: 1, pointerEvents: 'box-none' },
    lockedContent: { flex: 1, pointerEvents: 'none', opacity: 0 },
    cover: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      backgroundColor: colors.screen,
    },
    coverContent: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      padding: spacing.gutter,
    },
  }),
);
