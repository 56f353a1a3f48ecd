import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ReadCardButton } from '../cardReader/ReadCardButton';
import { Column } from '../Layout';
import { PatientFields } from '../patients/PatientFields';
import { PatientPicker } from '../patients/PatientPicker';
import { QuickBillStep } from './QuickBillStep';
import type { PatientChoice } from './usePatientChoice';

export function PatientStep({
  choice,
}: {
  choice: PatientChoice;
}): ReactElement {
  const { t } = useTranslation(['round', 'common']);
  if (choice.isCreating) {
    return (
      <QuickBillStep
        key="newPatient"
        title={t('quickBill.newPatient')}
        stepNumber={1}
        footer={{
          onBack: () => choice.setIsCreating(false),
          button: (
            <Button
              label={t('common:actions.next')}
              onPress={choice.submitForm}
            />
          ),
        }}
      >
        <PatientFields form={choice.form} />
      </QuickBillStep>
    );
  }
  return (
    <QuickBillStep title={t('common:tabs.QuickBill')} stepNumber={1}>
      <Column gap="small">
        <ReadCardButton onRead={choice.pickCardHolder} />
        <Button
          label={t('quickBill.newPatient')}
          glyph={UserRoundPlus}
          variant="secondary"
          onPress={() => choice.setIsCreating(true)}
        />
      </Column>
      <PatientPicker onPick={choice.pickPatient} />
    </QuickBillStep>
  );
}
