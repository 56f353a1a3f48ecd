import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import { AppLockGate, useLockedBackAction } from '../account/AppLockGate';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { PhotoPage } from './PhotoPage';

interface PhotoViewerProps {
  prescriptionId: string | null;
  photoIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
  onRemove?: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  prescriptionId,
  photoIds,
  index,
  onIndexChange,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation(['prescriptions', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lockedBackAction = useLockedBackAction();
  const [isZoomed, setIsZoomed] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const photoId = photoIds[index];
  if (photoId === undefined) {
    return null;
  }

  return (
    <Modal
      statusBarTranslucent
      animationType="fade"
      onRequestClose={lockedBackAction ?? onClose}
    >
      <AppLockGate>
        <StatusBar barStyle="light-content" />
        <View
          style={[
            styles.viewer,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.bar}>
            <IconButton
              glyph={X}
              label={t('common:actions.close')}
              onPress={onClose}
            />
            <Column fill>
              <Typography variant="cardTitle" color="onBackdrop" role="heading">
                {t('photos.page', {
                  number: index + 1,
                  total: photoIds.length,
                })}
              </Typography>
            </Column>
            {onRemove && (
              <IconButton
                glyph={Trash}
                color="blocking"
                label={t('photos.remove')}
                onPress={() => setIsConfirmingRemoval(true)}
              />
            )}
          </Row>
          <PhotoPage
            key={photoId}
            prescriptionId={prescriptionId}
            photoId={photoId}
            isZoomed={isZoomed}
          />
          {isConfirmingRemoval ? (
            <View style={styles.bar}>
              <Notice
                tone="blocking"
                title={t('photos.removeTitle')}
                message={t('photos.removeMessage')}
                action={{
                  label: t('common:actions.delete'),
                  onPress: () => {
                    onClose();
                    onRemove?.(photoId);
                  },
                }}
                secondaryAction={{
                  label: t('common:actions.cancel'),
                  onPress: () => setIsConfirmingRemoval(false),
                }}
              />
            </View>
          ) : (
            <Row justify="space-between" style={styles.bar}>
              <IconButton
                glyph={ChevronLeft}
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
              />
              <IconButton
                glyph={isZoomed ? ZoomOut : ZoomIn}
                label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
                onPress={() => setIsZoomed(!isZoomed)}
              />
              <IconButton
                glyph={ChevronRight}
                label={t('photos.next')}
                isDisabled={index === photoIds.length - 1}
                onPress={() => onIndexChange(index + 1)}
              />
            </Row>
          )}
        </View>
      </AppLockGate>
    </Modal>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.backdrop },
    bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
  }),
);
