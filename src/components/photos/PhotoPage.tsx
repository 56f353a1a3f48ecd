import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhoto } from '../../hooks/usePhoto';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Notice } from '../Notice';

const ZOOM_FACTOR = 2.5;

interface PhotoPageProps {
  prescriptionId: string | null;
  photoId: string;
  isZoomed: boolean;
}

/** One photo that fills its parent. It scrolls both ways when zoomed; on iOS it can be pinched too. */
export function PhotoPage({
  prescriptionId,
  photoId,
  isZoomed,
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const colors = useColors();
  const isOnline = useIsOnline();
  const photo = usePhoto(prescriptionId, photoId);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = isZoomed ? ZOOM_FACTOR : 1;

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      {photo.status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.onBackdrop}
          aria-label={t('common:states.loading')}
        />
      )}
      {photo.status === 'unavailable' && (
        <View style={styles.notice}>
          <Notice
            tone="info"
            message={t(isOnline ? 'photos.unavailable' : 'photos.offline')}
            action={{ label: t('common:actions.retry'), onPress: photo.retry }}
          />
        </View>
      )}
      {photo.status === 'loaded' && (
        <ScrollView maximumZoomScale={ZOOM_FACTOR}>
          <ScrollView horizontal>
            <Image
              accessible
              aria-label={t('photos.label')}
              source={{ uri: photo.uri }}
              resizeMode="contain"
              style={{
                width: frame.width * scale,
                height: frame.height * scale,
              }}
            />
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
  notice: { padding: spacing.gutter },
});
