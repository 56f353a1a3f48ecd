import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumOutstandingByAge } from '../../database/repositories/outstandingByAge';
import { sumAmounts } from '../../domain/claims/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Divider } from '../Divider';
import { QueryContent } from '../QueryContent';
import { Section } from '../Section';

export function OutstandingSection(): ReactElement {
  const { t } = useTranslation(['accounting', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { formatMoney } = useFormatters();
  const query = useQuery(sumOutstandingByAge, useToday());
  return (
    <Section
      title={t('outstanding.title')}
      action={{
        label: t('common:actions.seeAll'),
        onPress: () => navigation.navigate('Unpaid'),
      }}
    >
      <QueryContent query={query}>
        {bands => (
          <Card>
            {bands.map(({ band, amountCents }) => (
              <DetailRow
                key={band}
                label={t(`outstanding.${band}`)}
                value={formatMoney(amountCents)}
                valueColor={
                  band !== 'upTo30' && amountCents > 0 ? 'advisory' : 'text'
                }
              />
            ))}
            <Divider />
            <DetailRow
              label={t('total')}
              value={formatMoney(sumAmounts(bands))}
              isEmphasized
            />
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
