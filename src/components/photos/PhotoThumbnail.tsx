import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { usePhoto } from '../../hooks/usePhoto';
import { radii, toPoints } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/useColors';
import type { LabeledAction } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface PhotoThumbnailProps extends LabeledAction {
  prescriptionId: string | null;
  photoId: string;
}

export function PhotoThumbnail({
  prescriptionId,
  photoId,
  label,
  onPress,
}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const photo = usePhoto(prescriptionId, photoId);
  return (
    <Touchable
      aria-label={label}
      aria-busy={photo.status === 'loading'}
      onPress={onPress}
      style={styles.frame}
    >
      {photo.status === 'loading' && (
        <ActivityIndicator color={colors.primary} />
      )}
      {photo.status === 'unavailable' && (
        <Icon glyph={ImageOff} color="secondaryText" />
      )}
      {photo.status === 'loaded' && (
        <Image
          source={{ uri: photo.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      width: toPoints(76),
      height: toPoints(104),
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.searchField,
    },
  }),
);
