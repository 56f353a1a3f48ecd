import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addPerformedAct,
  tickAct,
  tickAllActs,
} from '../../actions/visits/performedActs';
import type { Visit } from '../../api/schema';
import { buildActChecklist } from '../../domain/visits/actChecklist';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useEntryAction } from '../../hooks/useEntryAction';
import { ActPickerSheet } from '../acts/ActPickerSheet';
import { Button } from '../Button';
import { Section } from '../Section';
import { SelectableCard } from '../SelectableCard';

export function ActChecklist({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('visit');
  const { getActLabel } = useActCatalogue();
  const saveTick = useEntryAction(tickAct);
  const saveAllTicks = useEntryAction(tickAllActs);
  const saveAddedAct = useEntryAction(addPerformedAct);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section
      title={t('acts.title')}
      action={{
        label: t('acts.allDone'),
        onPress: () => saveAllTicks(visit.id),
      }}
    >
      {buildActChecklist(visit).map(
        ({ act: { actCode }, isPlanned, isPerformed }, index) => (
          <SelectableCard
            key={index}
            title={getActLabel(actCode)}
            subtitle={isPlanned ? undefined : t('acts.added')}
            isSelected={isPerformed}
            onPress={() =>
              saveTick(visit.id, { index, actCode, isPerformed: !isPerformed })
            }
          />
        ),
      )}
      <Button
        label={t('acts.add')}
        glyph={Plus}
        variant="secondary"
        isCompact
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ActPickerSheet
          onPick={actCode => saveAddedAct(visit.id, actCode)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
