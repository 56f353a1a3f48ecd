import { useTranslation } from 'react-i18next';
import type { Appointment } from '../../domain/teleconsultation/teleconsultationFormSchema';
import type { TextFieldProps } from '../form/TextField';

type InputProps = Omit<TextFieldProps, 'value' | 'onChange'>;

/** The two fields that both planning and editing show. */
export function useAppointmentFieldProps(): Record<
  keyof Appointment,
  InputProps
> {
  const { t } = useTranslation('teleconsultation');
  return {
    doctorName: {
      label: t('form.doctor'),
      autoCapitalize: 'words',
      autoCorrect: false,
    },
    videoUrl: {
      label: t('form.link'),
      hint: t('form.linkHint'),
      isOptional: true,
      inputMode: 'url',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
  };
}
