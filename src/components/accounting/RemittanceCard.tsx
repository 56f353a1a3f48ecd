import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setRemittanceReconciled } from '../../actions/accounting/setRemittanceReconciled';
import type { Remittance } from '../../api/schema';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { SelectionIndicator } from '../SelectionIndicator';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { AmountRow } from './AmountRow';

function RemittanceCardView({
  remittance,
}: {
  remittance: Remittance;
}): ReactElement {
  const { t } = useTranslation(['accounting', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { formatMoney, formatDate } = useFormatters();
  const setReconciled = useEntryAction(setRemittanceReconciled);
  const { id, payer, paidOn, reference } = remittance;
  const isReconciled = remittance.reconciledOn !== null;
  const amount = formatMoney(remittance.amountCents);
  return (
    <Card>
      <Row gap="none">
        <Touchable
          role="checkbox"
          aria-label={t('remittances.reconcile', { amount })}
          aria-checked={isReconciled}
          onPress={() => setReconciled(id, !isReconciled)}
        >
          <SelectionIndicator kind="checkbox" isSelected={isReconciled} />
        </Touchable>
        <Column fill>
          <Touchable
            onPress={() =>
              navigation.navigate('RemittanceDetail', { remittanceId: id })
            }
          >
            <AmountRow title={t(`common:payers.${payer}`)} amount={amount} />
            <Typography variant="secondary">{`${formatDate(paidOn)} · ${reference}`}</Typography>
          </Touchable>
        </Column>
      </Row>
    </Card>
  );
}

export const RemittanceCard = memoByValue(RemittanceCardView);
