import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileFormSchema } from '../../domain/accounts/profileFormSchema';
import type {
  ProfileDetails,
  ProfileFormValues,
} from '../../domain/accounts/profileFormSchema';
import { normalizeIdentifier } from '../../domain/identifiers/normalizeIdentifier';
import { validatePrescriberId } from '../../domain/identifiers/validatePrescriberId';
import { Card } from '../Card';
import { FormChoiceField, FormTextField } from '../form/FormFields';
import { Notice } from '../Notice';
import { Section } from '../Section';

interface ProfileFieldsProps {
  control: Control<ProfileFormValues, unknown, ProfileDetails>;
}

/** A nurse's numbers end in the same check digit as a prescriber's. */
function CheckDigitNotice({
  control,
  name,
}: ProfileFieldsProps & {
  name: 'professionalId' | 'rpps';
}): ReactElement | null {
  const { t } = useTranslation('auth');
  const text = useWatch({ control, name });
  const digitCount = name === 'rpps' ? 11 : 9;
  const isComplete = normalizeIdentifier(text).length === digitCount;
  return isComplete && validatePrescriberId(text) === 'invalid_check_digit' ? (
    <Notice tone="advisory" message={t('profile.checkDigit')} />
  ) : null;
}

export function ProfileFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <>
      <Section title={t('profile.identity')}>
        <Card gap="large">
          <FormTextField
            control={control}
            name="firstName"
            label={t('profile.firstName')}
            autoCapitalize="words"
            autoComplete="given-name"
          />
          <FormTextField
            control={control}
            name="lastName"
            label={t('profile.lastName')}
            autoCapitalize="words"
            autoComplete="family-name"
          />
        </Card>
      </Section>
      <Section title={t('profile.numbers')}>
        <Card gap="large">
          <FormTextField
            control={control}
            name="professionalId"
            label={t('profile.professionalId')}
            hint={t('profile.professionalIdHint')}
            inputMode="numeric"
          />
          <CheckDigitNotice control={control} name="professionalId" />
          <FormTextField
            control={control}
            name="billingId"
            label={t('profile.billingId')}
            hint={t('profile.billingIdHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="rpps"
            label={t('profile.rpps')}
            isOptional
            inputMode="numeric"
          />
          <CheckDigitNotice control={control} name="rpps" />
        </Card>
      </Section>
      <Section title={t('profile.travel')}>
        <Card gap="large">
          <FormTextField
            control={control}
            name="postcode"
            label={t('profile.postcode')}
            inputMode="numeric"
            autoComplete="postal-code"
          />
          <FormChoiceField
            control={control}
            name="zone"
            label={t('profile.zone')}
            hint={t('profile.zoneHint')}
            options={profileFormSchema.shape.zone.options.map(zone => ({
              value: zone,
              label: t(`common:zones.${zone}`),
            }))}
          />
        </Card>
      </Section>
    </>
  );
}
