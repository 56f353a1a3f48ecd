import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileSignature from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPaperSheetSent } from '../../actions/claims/setPaperSheetSent';
import type { ClaimDetail } from '../../database/repositories/claimDetail';
import {
  findLatestPaymentDate,
  listPayments,
  sumAmounts,
} from '../../domain/claims/balances';
import { useClaimText } from '../../hooks/useClaimText';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ToggleField } from '../form/ToggleField';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Typography } from '../Typography';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function ClaimSummaryCard({
  claim,
  canOpenPatient,
}: ClaimDetail): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const { formatMoney, formatDate } = useFormatters();
  const { formatReference } = useClaimText();
  const markPaperSheet = useTask((isSent: boolean) =>
    runAction(setPaperSheetSent, [claim.id], isSent),
  );
  const openPatient = (): void =>
    navigation.navigate('PatientDetail', { patientId: claim.patientId });
  const { mode, paperSheetSentOn } = claim;
  const paidOn = findLatestPaymentDate(claim);

  return (
    <Card>
      <ListRow
        leading={<Avatar person={claim.patient} />}
        title={formatFullName(claim.patient)}
        subtitle={formatReference(claim)}
        onPress={canOpenPatient ? openPatient : undefined}
      />
      <Divider />
      <Column gap="none">
        <Typography variant="display">
          {formatMoney(claim.totalCents)}
        </Typography>
        {paidOn !== null && (
          <Typography variant="label" color="success">
            {t('detail.received', {
              amount: formatMoney(sumAmounts(listPayments(claim))),
              date: formatDate(paidOn),
            })}
          </Typography>
        )}
      </Column>
      <Row gap="small" wrap>
        <InvoiceStatusBadge status={claim.status} />
        <Badge
          label={t(`modes.${mode}`)}
          glyph={mode === 'card' ? CreditCard : FileSignature}
        />
      </Row>
      {mode === 'degraded' && claim.number !== null && (
        <>
          <Divider />
          <ToggleField
            label={t('paperSheets.isSent')}
            hint={
              paperSheetSentOn === null
                ? t('paperSheets.owed')
                : formatDate(paperSheetSentOn)
            }
            value={paperSheetSentOn !== null}
            onChange={markPaperSheet.run}
          />
        </>
      )}
    </Card>
  );
}
