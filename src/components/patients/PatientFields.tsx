import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { getAgeInYears } from '../../domain/dates';
import { parseBirthDate } from '../../domain/patients/birthDateText';
import type { PatientFormInput } from '../../domain/patients/patientFormSchema';
import { useToday } from '../../hooks/useNow';
import { FormSections } from '../form/FormSections';
import type { FormSection } from '../form/FormSections';
import { AccessFields, AddressFields } from './ContactFields';
import { BeneficiaryFields, CoverFields } from './CoverFields';
import { HealthFields } from './HealthFields';
import { IdentityFields } from './IdentityFields';
import type { PatientFormProps } from './PatientFormProps';

const AGE_OF_MAJORITY = 18;

interface PatientFieldsProps extends PatientFormProps {
  /** Set when editing, so that the patient is not flagged as their own duplicate. */
  patientId?: string;
  focusField?: keyof Patient;
}

export function PatientFields({
  form,
  patientId,
  focusField,
}: PatientFieldsProps): ReactElement {
  const { t } = useTranslation('patients');
  const today = useToday();
  const birthDate = parseBirthDate(
    useWatch({ control: form.control, name: 'birthDate' }),
  );
  const isMinor =
    birthDate !== null && getAgeInYears(birthDate, today) < AGE_OF_MAJORITY;

  const sections: FormSection<PatientFormInput>[] = [
    {
      title: t('sections.identity'),
      fields: ['lastName', 'firstName', 'birthDate', 'ssn'],
      content: <IdentityFields form={form} patientId={patientId} />,
    },
    {
      title: t('sections.cover'),
      fields: [
        'fundCode',
        'fullExemption',
        'complementaryId',
        'memberNo',
        'coverStartOn',
        'coverEndOn',
      ],
      content: <CoverFields form={form} />,
    },
    {
      title: t('sections.contact'),
      fields: ['address', 'phone'],
      content: <AddressFields form={form} />,
    },
    {
      title: t('sections.health'),
      fields: ['allergies', 'isPalliative', 'lastBsiOn', 'nextVisitNote'],
      content: <HealthFields form={form} />,
      fold: { summary: t('sections.healthSummary'), glyph: HeartPulse },
    },
    {
      title: t('sections.access'),
      fields: ['accessNotes', 'contactName', 'contactPhone', 'usualTravel'],
      content: <AccessFields form={form} />,
      fold: { summary: t('sections.accessSummary'), glyph: KeyRound },
    },
    {
      title: t('sections.beneficiary'),
      fields: ['insuredName', 'birthRank', 'fundScheme'],
      content: <BeneficiaryFields form={form} />,
      fold: {
        summary: t('sections.beneficiarySummary'),
        glyph: ShieldUser,
        isRelevant: isMinor,
      },
    },
  ];
  return (
    <FormSections form={form} sections={sections} focusField={focusField} />
  );
}
