import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isAllowedLink } from '../domain/links';
import { showErrorToast } from '../utils/toasts';
import { useServices } from './useRuntime';

/** Returns a stable function that opens an https, tel or mailto link, or says why it cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation('support');
  const { linkOpener } = useServices();
  return useCallback(
    async url => {
      if (!isAllowedLink(url)) {
        showErrorToast(t('links.refused'));
        return;
      }
      await linkOpener
        .openUrl(url)
        .catch(() => showErrorToast(t('links.noApp')));
    },
    [linkOpener, t],
  );
}
