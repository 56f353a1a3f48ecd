import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { Card } from './Card';
import { Column, Row } from './Layout';

export function ListSkeleton({
  rowCount = 3,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible aria-busy aria-label={t('states.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.shape, styles.avatar]} />
            <Column gap="small" fill>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    shape: {
      height: spacing.medium,
      borderRadius: radii.round,
      backgroundColor: colors.searchField,
    },
    avatar: { width: sizes.avatar, height: sizes.avatar },
    title: { width: '70%' },
    subtitle: { width: '45%' },
  }),
);
