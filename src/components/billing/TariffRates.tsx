import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TariffTable } from '../../api/schema';
import { getRateCents } from '../../domain/scoring/tariffTables';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Typography } from '../Typography';
import { getLetterKeyName, isOfficialLetterKey } from './letterKeys';

const SURCHARGE_KEYS = ['MAU', 'MCI', 'MIE', 'NIGHT', 'DEEP_NIGHT', 'SUNDAY'];
const TRAVEL_KEYS = ['IFD', 'IFI', 'IK', 'IKM'];
const FUND_RATE_KEYS = ['general', 'alsace_moselle', 'exempt'] as const;

export function TariffRates({ table }: { table: TariffTable }): ReactElement {
  const { t } = useTranslation('billing');
  const { formatMoney } = useFormatters();
  const { surcharges, travel } = table;
  const actKeys = Object.keys(table.ratesCents).filter(
    key => ![...SURCHARGE_KEYS, ...TRAVEL_KEYS].includes(key),
  );
  const subtitles: Record<string, string> = {
    NIGHT: t('tariff.hours', surcharges.night),
    DEEP_NIGHT: t('tariff.hours', surcharges.deepNight),
    IK: t('tariff.perKilometre', {
      letterKey: 'IK',
      deductibleKm: travel.plainDeductibleKm,
    }),
    IKM: t('tariff.perKilometre', {
      letterKey: 'IKM',
      deductibleKm: travel.mountainDeductibleKm,
    }),
  };

  function renderRates(title: string, letterKeys: string[]): ReactElement {
    return (
      <Section title={title}>
        <Card>
          {letterKeys.map(letterKey => (
            <ListRow
              key={letterKey}
              title={getLetterKeyName(t, letterKey)}
              subtitle={
                subtitles[letterKey] ??
                (isOfficialLetterKey(letterKey) ? letterKey : undefined)
              }
              trailing={
                <Typography variant="bodyStrong">
                  {formatMoney(getRateCents(table, letterKey))}
                </Typography>
              }
            />
          ))}
        </Card>
      </Section>
    );
  }

  return (
    <>
      {renderRates(t('tariff.acts'), actKeys)}
      {renderRates(t('tariff.surcharges'), SURCHARGE_KEYS)}
      {renderRates(t('tariff.travel'), TRAVEL_KEYS)}
      <Section title={t('tariff.fundRates')}>
        <Card gap="small">
          {FUND_RATE_KEYS.map(key => (
            <DetailRow
              key={key}
              label={t(`tariff.schemes.${key}`)}
              value={t('tariff.percent', {
                percent: table.fundRatePercents[key],
              })}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
