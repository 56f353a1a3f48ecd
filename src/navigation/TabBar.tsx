import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import type { Glyph } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { countInvoices } from '../database/repositories/invoiceCounts';
import { countUnreadReplies } from '../database/repositories/supportTickets';
import { useQuery } from '../hooks/useQuery';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import type { TabRoutes } from './types';

const TAB_GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Today: CalendarCheck,
  Patients: Users,
  Claims: ReceiptEuro,
  More: LayoutGrid,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const queuedCount = useQuery(countInvoices, ['queued']).data ?? 0;
  const unreadCount = useQuery(countUnreadReplies).data ?? 0;

  function renderTab(name: keyof TabRoutes, badgeCount = 0): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'primary' : 'secondaryText';
    return (
      <Touchable
        role="tab"
        aria-label={t(`tabs.${name}`)}
        aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View
          style={[styles.iconCircle, isSelected && styles.selectedIconCircle]}
        >
          <Icon glyph={TAB_GLYPHS[name]} color={color} size={22} />
          <CountBadge count={badgeCount} />
        </View>
        <Typography
          variant="badge"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(`tabs.${name}`)}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.small) },
      ]}
    >
      {renderTab('Today')}
      {renderTab('Patients')}
      <Touchable
        aria-label={t('tabs.QuickBill')}
        onPress={() => navigation.navigate('QuickBill')}
        style={styles.centerButton}
      >
        <Icon glyph={Plus} color="onPrimary" size={28} />
      </Touchable>
      {renderTab('Claims', queuedCount)}
      {renderTab('More', unreadCount)}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.tiny,
      paddingTop: spacing.small,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2 },
    iconCircle: {
      width: sizes.roundButton,
      height: sizes.roundButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.card,
    },
    selectedIconCircle: { backgroundColor: colors.primaryTint },
    centerButton: {
      width: sizes.centerTabButton,
      height: sizes.centerTabButton,
      top: -spacing.medium,
      alignItems: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.primary,
      boxShadow: shadows.raised,
    },
  }),
);
