import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { Ad, AdList } from '../../api/schema';
import { selectItemOfDay } from '../../domain/content/selectItemOfDay';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useNow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { radii, spacing } from '../../theme/metrics';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

/** Requests nothing while another screen, such as Visit, covers this one. */
function useAdOfDay(): Ad | null {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const today = useToday();
  const [ads, setAds] = useState<Ad[]>([]);

  useEffect(() => {
    if (isFocused) {
      api.get<AdList>('/ads').then(
        response => setAds(response.data.ads),
        () => setAds([]),
      );
    }
  }, [api, isFocused, isOnline, today]);

  return selectItemOfDay(ads, today);
}

/** Renders nothing when there is no ad, or when the request or the image fails. */
export function AdBanner(): ReactElement | null {
  const { t } = useTranslation('discover');
  const { transport } = useServices();
  const openLink = useOpenLink();
  const ad = useAdOfDay();
  const [failedAd, setFailedAd] = useState<Ad | null>(null);
  if (ad === null || ad === failedAd) {
    return null;
  }
  const label = t('advertisement', { advertiser: ad.advertiser });
  return (
    <Touchable
      role="link"
      aria-label={`${label}. ${ad.description}`}
      onPress={() => openLink(ad.targetUrl)}
      style={styles.banner}
    >
      <Typography variant="secondary">{label}</Typography>
      <Image
        source={{ uri: transport.serverUrl + ad.imagePath }}
        onError={() => setFailedAd(ad)}
        style={[styles.image, { aspectRatio: ad.imageWidth / ad.imageHeight }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.tiny },
  image: { width: '100%', borderRadius: radii.card },
});
