import CirclePlay from 'lucide-react-native/icons/circle-play';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { parseVideoId } from '../../domain/content/articles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNativeViews } from '../../hooks/useNativeViews';
import { useOpenLink } from '../../hooks/useOpenLink';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import { showErrorToast } from '../../utils/toasts';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const VIDEO_ASPECT_RATIO = 16 / 9;

/** The player is mounted only after a tap, so that reading an item sends nothing to YouTube. */
function Video({ videoId }: { videoId: string }): ReactElement {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const { VideoPlayer } = useNativeViews();
  const isOnline = useIsOnline();
  const [isPlayerMounted, setIsPlayerMounted] = useState(false);
  const width =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) -
    2 * spacing.gutter;
  const height = Math.round(width / VIDEO_ASPECT_RATIO);

  function reportFailure(): void {
    setIsPlayerMounted(false);
    showErrorToast(t('media.failed'));
  }

  if (isPlayerMounted) {
    return (
      <VideoPlayer videoId={videoId} height={height} onError={reportFailure} />
    );
  }
  return (
    <Touchable
      aria-label={t('media.play')}
      onPress={isOnline ? () => setIsPlayerMounted(true) : reportFailure}
      style={[styles.poster, { minHeight: height }]}
    >
      <Icon glyph={CirclePlay} color="onPrimary" size={56} />
      <Typography variant="cardTitle" color="onPrimary">
        {t('media.play')}
      </Typography>
      <Typography variant="secondary" color="onPrimary">
        {t('media.source')}
      </Typography>
    </Touchable>
  );
}

interface ContentMediaProps {
  url: string;
  isWebinar: boolean;
}

/** A YouTube address plays in the app; any other opens in the browser. */
export function ContentMedia({
  url,
  isWebinar,
}: ContentMediaProps): ReactElement {
  const { t } = useTranslation('discover');
  const openLink = useOpenLink();
  const videoId = parseVideoId(url);
  if (videoId !== null) {
    return <Video videoId={videoId} />;
  }
  return (
    <Button
      label={t(isWebinar ? 'media.openWebinar' : 'media.openLink')}
      variant="secondary"
      glyph={ExternalLink}
      onPress={() => openLink(url)}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    poster: {
      alignItems: 'center',
      gap: spacing.tiny,
      borderRadius: radii.card,
      backgroundColor: colors.primary,
    },
  }),
);
