import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/useColors';
import { repeatInterruptedToast } from '../utils/toasts';
import { AppLockGate, useLockedBackAction } from './account/AppLockGate';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { SheetScrollView } from './SheetScrollView';
import { ToastHost } from './ToastHost';
import { Typography } from './Typography';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Actions, fixed under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A sheet that is open for as long as it is mounted, so its state starts afresh each time.
 * iOS presents one modal per parent: render a second sheet among the children of the first.
 * It also dismisses one at a time: closing both in one update can leave the first on screen.
 */
export function BottomSheet({
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const lockedBackAction = useLockedBackAction();
  useEffect(() => repeatInterruptedToast, []);

  return (
    <Modal
      isVisible
      statusBarTranslucent
      animationInTiming={220}
      backdropColor={colors.backdrop}
      backdropOpacity={0.5}
      onBackdropPress={onClose}
      onBackButtonPress={lockedBackAction ?? onClose}
      style={styles.modal}
    >
      <AppLockGate>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <View
            style={[
              styles.sheet,
              {
                marginTop: insets.top + spacing.huge,
                paddingBottom: insets.bottom + spacing.large,
              },
            ]}
          >
            <Row justify="space-between" style={styles.header}>
              <Typography variant="screenTitle" role="heading">
                {title}
              </Typography>
              <IconButton
                glyph={X}
                label={t('actions.close')}
                onPress={onClose}
              />
            </Row>
            <SheetScrollView>{children}</SheetScrollView>
            {Boolean(footer) && (
              <Column gap="small" style={styles.footer}>
                {footer}
              </Column>
            )}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </AppLockGate>
    </Modal>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    modal: { margin: 0 },
    container: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    sheet: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    header: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.large,
      paddingBottom: spacing.small,
    },
    footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.large },
  }),
);
