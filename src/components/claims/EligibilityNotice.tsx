import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updatePatient } from '../../actions/patients/updatePatient';
import type { Invoice } from '../../api/schema';
import { findRightsDifferences } from '../../domain/claims/eligibility';
import { useEligibility } from '../../hooks/useEligibility';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import { Notice } from '../Notice';

export function EligibilityNotice({
  invoice,
}: {
  invoice: Invoice;
}): ReactElement | null {
  const { t } = useTranslation('claims');
  const { runAction } = useRuntime();
  const { patient, patientId, careDate } = invoice;
  const eligibility = useEligibility({ patient, careDate });
  const changes =
    eligibility === null ? {} : findRightsDifferences(patient, eligibility);
  const update = useTask(async () => {
    await runAction(updatePatient, patientId, changes);
    showSuccessToast(t('eligibility.updated'));
  });

  const { fundCode, fundScheme, fullExemption, complementaryId, memberNo } =
    changes;
  const differences = [
    fundCode && t('eligibility.fundCode', { value: fundCode }),
    fundScheme && t(`eligibility.fundScheme.${fundScheme}`),
    fullExemption !== undefined &&
      t(fullExemption ? 'eligibility.exempt' : 'eligibility.notExempt'),
    complementaryId &&
      t('eligibility.complementaryId', { value: complementaryId }),
    memberNo && t('eligibility.memberNo', { value: memberNo }),
    memberNo === null && t('eligibility.noComplementary'),
  ].filter(Boolean);

  if (differences.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="advisory"
      title={t('eligibility.title')}
      message={differences.join('\n')}
      action={{ label: t('eligibility.update'), onPress: update.run }}
    />
  );
}
