import { useEffect, useReducer, useState } from 'react';
import { loadPhotoUri } from '../sync/photoFiles';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';

type PhotoState =
  { status: 'loading' | 'unavailable' } | { status: 'loaded'; uri: string };

/** Loads a photo from the phone or the server, and tries again when the network returns. */
export function usePhoto(
  prescriptionId: string | null,
  photoId: string,
): PhotoState & { retry: () => void } {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [state, setState] = useState<PhotoState>({ status: 'loading' });
  const [attemptCount, countAttempt] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(() => {
    let isCurrent = true;
    loadPhotoUri(runtime, prescriptionId, photoId)
      .catch(() => null)
      .then(uri => {
        if (isCurrent) {
          setState(
            uri === null
              ? { status: 'unavailable' }
              : { status: 'loaded', uri },
          );
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [runtime, prescriptionId, photoId, isOnline, attemptCount]);

  function retry(): void {
    setState({ status: 'loading' });
    countAttempt();
  }

  return { ...state, retry };
}
