import type { ReactElement } from 'react';
import YoutubePlayer from 'react-native-youtube-iframe';
import { useServices } from '../../../hooks/useRuntime';
import type { VideoPlayerProps } from '../../views';

export function VideoPlayer({
  videoId,
  height,
  onError,
}: VideoPlayerProps): ReactElement {
  const { transport } = useServices();
  return (
    <YoutubePlayer
      // The library writes the id into a script without escaping it.
      videoId={videoId.replace(/[^\w-]/g, '')}
      height={height}
      // By default the page comes from the library author's site. YouTube requires an origin as referrer.
      useLocalHTML
      baseUrlOverride={transport.serverUrl}
      onError={onError}
      webViewProps={{ onError, incognito: true }}
    />
  );
}
