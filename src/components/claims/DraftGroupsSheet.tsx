import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mergeDrafts } from '../../actions/claims/mergeDrafts';
import { listDraftGroups } from '../../database/repositories/draftGroups';
import type { DraftGroup } from '../../database/repositories/draftGroups';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { formatFullName } from '../../utils/names';
import { showSuccessToast } from '../../utils/toasts';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { QueryContent } from '../QueryContent';
import { Typography } from '../Typography';

/** Period billing: merges a patient's drafts into one. */
export function DraftGroupsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('claims');
  const { runAction } = useRuntime();
  const { formatMoney } = useFormatters();
  const query = useQuery(listDraftGroups);
  const groups = query.data ?? [];
  const merge = useTask(async (selectedGroups: DraftGroup[]) => {
    for (const group of selectedGroups) {
      await runAction(mergeDrafts, group.invoiceIds);
    }
    showSuccessToast(t('groups.merged'));
    if (selectedGroups.length === groups.length) {
      onClose();
    }
  });

  function renderGroup(group: DraftGroup): ReactElement {
    const name = formatFullName(group.patient);
    return (
      <ListRow
        key={group.invoiceIds[0]}
        title={name}
        subtitle={`${t('draftCount', { count: group.invoiceIds.length })} · ${formatMoney(group.totalCents)}`}
        trailing={
          <Button
            label={t('groups.open')}
            accessibilityLabel={t('groups.mergePatient', { name })}
            variant="secondary"
            isCompact
            onPress={() => merge.run([group])}
          />
        }
      />
    );
  }

  return (
    <BottomSheet
      title={t('groups.title')}
      onClose={onClose}
      footer={
        groups.length > 1 && (
          <Button
            label={t('groups.mergeAll')}
            isLoading={merge.isRunning}
            onPress={() => merge.run(groups)}
          />
        )
      }
    >
      <Typography color="secondaryText">{t('groups.explanation')}</Typography>
      <QueryContent query={query}>
        {() =>
          groups.length > 0 ? (
            groups.map(renderGroup)
          ) : (
            <EmptyState glyph={Layers} title={t('groups.empty')} />
          )
        }
      </QueryContent>
    </BottomSheet>
  );
}
