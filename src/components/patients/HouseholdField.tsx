import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { listHouseholdMembers } from '../../database/repositories/patients';
import { useQuery } from '../../hooks/useQuery';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FoldableSection } from '../form/FoldableSection';
import { ListRow } from '../ListRow';
import { Typography } from '../Typography';
import { PatientPicker } from './PatientPicker';

interface HouseholdFieldProps {
  patient: Patient | null;
  /** The patient whose household to join. Null leaves the household; undefined keeps it. */
  housemate: Patient | null | undefined;
  onChange: (housemate: Patient | null) => void;
}

export function HouseholdField({
  patient,
  housemate,
  onChange,
}: HouseholdFieldProps): ReactElement {
  const { t } = useTranslation('patients');
  const [isPicking, setIsPicking] = useState(false);
  const householdId =
    (housemate === undefined ? patient : housemate)?.householdId ?? null;
  const { data: members = [] } = useQuery(listHouseholdMembers, householdId);
  const housemates =
    housemate && householdId === null
      ? [housemate]
      : members.filter(({ id }) => id !== patient?.id);

  function pickHousemate(picked: Patient): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <FoldableSection
      title={t('household.title')}
      summary={
        housemates.map(formatFullName).join(', ') || t('household.summary')
      }
      glyph={House}
    >
      <Typography variant="secondary">{t('household.explanation')}</Typography>
      {housemates.map(member => (
        <ListRow
          key={member.id}
          title={formatFullName(member)}
          leading={<Avatar person={member} />}
        />
      ))}
      {housemates.length === 0 ? (
        <Button
          label={t('household.link')}
          variant="secondary"
          isCompact
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <Button
          label={t('household.unlink')}
          variant="secondary"
          isCompact
          onPress={() => onChange(null)}
        />
      )}
      {isPicking && (
        <BottomSheet
          title={t('household.title')}
          onClose={() => setIsPicking(false)}
        >
          <PatientPicker excludedId={patient?.id} onPick={pickHousemate} />
        </BottomSheet>
      )}
    </FoldableSection>
  );
}
