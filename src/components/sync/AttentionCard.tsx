import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  discardAttentionItem,
  retryAttentionItem,
} from '../../actions/sync/resolveAttentionItem';
import type { AttentionItem } from '../../database/repositories/attentionItems';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { findRecordOpener } from './findRecordOpener';

/** The free-text fields, in which a pasted value can be refused. */
const NAMED_FIELDS = [
  'lastName',
  'firstName',
  'ssn',
  'address',
  'accessNotes',
  'allergies',
  'note',
] as const;

function AttentionDescription({ item }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation('sync');
  const { formatDate } = useFormatters();
  if (item.kind === 'dependent') {
    return (
      <ListRow
        title={t('attention.dependentTitle', { count: item.recordCount })}
        subtitle={t('reasons.dependent')}
      />
    );
  }
  const fieldName = NAMED_FIELDS.find(name => name === item.field);
  const details = [
    item.patient && formatFullName(item.patient),
    item.date && formatDate(item.date),
  ];
  return (
    <>
      <ListRow
        title={t(`entities.${item.entity}`)}
        subtitle={details.filter(Boolean).join(' · ') || undefined}
      />
      <Notice
        tone={item.kind === 'conflict' ? 'advisory' : 'blocking'}
        message={
          fieldName
            ? t('reasons.invalidField', { field: t(`fields.${fieldName}`) })
            : t(`reasons.${item.kind}`)
        }
      />
    </>
  );
}

export function AttentionCard({ item }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation('sync');
  const { runAction } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useTask(() => runAction(retryAttentionItem, item.key));
  const discard = useTask(() => runAction(discardAttentionItem, item.key));
  const openRecord = findRecordOpener(useNavigation<RootNavigation>(), item);
  const isConflict = item.kind === 'conflict';

  return (
    <Card>
      <AttentionDescription item={item} />
      {openRecord && (
        <Button
          isCompact
          label={t(isConflict ? 'attention.open' : 'attention.correct')}
          onPress={openRecord}
        />
      )}
      {isConflict ? (
        <Button
          isCompact
          variant="text"
          label={t('attention.acknowledge')}
          onPress={discard.run}
        />
      ) : (
        <Row gap="small">
          <Button
            isCompact
            fill
            variant="text"
            label={t('attention.retry')}
            onPress={retry.run}
          />
          <Button
            isCompact
            fill
            variant="text"
            label={t('attention.discard')}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('attention.discardTitle')}
          message={t('attention.discardMessage')}
          confirmLabel={t('attention.discardConfirm')}
          onConfirm={discard.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
