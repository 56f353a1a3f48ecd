import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundEntry } from '../../database/repositories/round';
import { isVisitOpen } from '../../domain/visits/visitState';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { BottomSheet } from '../BottomSheet';
import { Divider } from '../Divider';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MoveVisitForm } from './MoveVisitForm';
import { PatientAccess } from './PatientAccess';
import { SkipVisitForm } from './SkipVisitForm';
import { UndoValidationForm } from './UndoValidationForm';

const COMMANDS = {
  move: { glyph: CalendarClock, Form: MoveVisitForm },
  skip: { glyph: CalendarX, Form: SkipVisitForm },
  undoValidation: { glyph: Undo2, Form: UndoValidationForm },
};

type Command = keyof typeof COMMANDS;

function listCommands({ visit, canUndoValidation }: RoundEntry): Command[] {
  if (isVisitOpen(visit)) {
    return ['move', 'skip'];
  }
  return canUndoValidation ? ['undoValidation'] : [];
}

interface VisitMenuSheetProps {
  entry: RoundEntry;
  onClose: () => void;
}

/** The chosen command's form replaces the menu within the same sheet. */
export function VisitMenuSheet({
  entry,
  onClose,
}: VisitMenuSheetProps): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation<RootNavigation>();
  const [chosenCommand, setChosenCommand] = useState<Command | null>(null);
  const { visit, patient } = entry;

  function openPatient(): void {
    onClose();
    navigation.navigate('PatientDetail', { patientId: patient.id });
  }

  if (chosenCommand !== null) {
    const { Form } = COMMANDS[chosenCommand];
    return (
      <BottomSheet title={t(`${chosenCommand}.title`)} onClose={onClose}>
        <Form visit={visit} onDone={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={formatFullName(patient)} onClose={onClose}>
      <PatientAccess patient={patient} />
      <Divider />
      {listCommands(entry).map(command => (
        <ListRow
          key={command}
          title={t(`${command}.title`)}
          leading={<IconCircle glyph={COMMANDS[command].glyph} />}
          onPress={() => setChosenCommand(command)}
        />
      ))}
      {patient.deletedAt === null && (
        <ListRow
          title={t('menu.patient')}
          leading={<IconCircle glyph={UserRound} />}
          onPress={openPatient}
        />
      )}
    </BottomSheet>
  );
}
