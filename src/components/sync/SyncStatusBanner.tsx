import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findClockError } from '../../domain/syncStatus';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { RootNavigation } from '../../navigation/types';
import { getTintRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { ClockNotice } from './ClockNotice';

/** Always one row, so that the round does not move under the nurse's thumb when the status changes. */
export function SyncStatusBanner(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const colors = useColors();
  const { title, glyph, tone, pendingCount, clockOffsetMs } = useSyncSummary();
  // Success is the usual state, and must not draw the eye.
  const bannerTone = tone === 'success' ? 'primary' : tone;
  const showsPendingCount = tone === 'advisory' && pendingCount > 0;

  return (
    <Column gap="small">
      <Touchable
        onPress={() => navigation.navigate('SyncStatus')}
        style={[
          styles.banner,
          { backgroundColor: colors[getTintRole(bannerTone)] },
        ]}
      >
        <Row gap="small">
          <Icon glyph={glyph} color={bannerTone} />
          <Column fill>
            <Typography variant="label" color={bannerTone}>
              {showsPendingCount
                ? t('titleWithPending', { title, pendingCount })
                : title}
            </Typography>
          </Column>
          <Icon glyph={ChevronRight} color={bannerTone} size={16} />
        </Row>
      </Touchable>
      {findClockError(clockOffsetMs) === 'date' && (
        <ClockNotice clockError="date" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.medium, borderRadius: radii.field },
});
