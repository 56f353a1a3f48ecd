import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { validateAsPlanned } from '../../actions/visits/validateAsPlanned';
import { Button } from '../../components/Button';
import { FallbackScreen } from '../../components/FallbackScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppointmentCard } from '../../components/teleconsultation/AppointmentCard';
import { CancelTeleconsultationButton } from '../../components/teleconsultation/CancelTeleconsultationButton';
import { ConsultationSteps } from '../../components/teleconsultation/ConsultationSteps';
import { getTeleconsultationEntry } from '../../database/repositories/teleconsultations';
import type { TeleconsultationEntry } from '../../database/repositories/teleconsultations';
import { isLoneTeleconsultation } from '../../domain/teleconsultation/teleconsultationActs';
import { isVisitOpen } from '../../domain/visits/visitState';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation, ScreenProps } from '../../navigation/types';
import { formatFullName } from '../../utils/names';

/** Bills a teleconsultation that is alone in its visit. Other care must be ticked on the visit itself. */
function MainButton({
  entry: { visit, consentedAt },
}: {
  entry: TeleconsultationEntry;
}): ReactElement {
  const { t } = useTranslation('teleconsultation');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const validate = useTask(async () => {
    const invoiceId = await runAction(validateAsPlanned, visit.id);
    navigation.navigate('BillReview', { invoiceId });
  });
  return isVisitOpen(visit) && isLoneTeleconsultation(visit) ? (
    <Button
      label={t('detail.bill')}
      isDisabled={consentedAt === null}
      isLoading={validate.isRunning}
      onPress={validate.run}
    />
  ) : (
    <Button
      label={t('detail.openVisit')}
      onPress={() =>
        navigation.navigate('Visit', { visitId: visit.id }, { pop: true })
      }
    />
  );
}

export function TeleconsultationScreen({
  route,
}: ScreenProps<'Teleconsultation'>): ReactElement {
  const { t } = useTranslation('teleconsultation');
  const query = useQuery(
    getTeleconsultationEntry,
    route.params.teleconsultationId,
  );
  const entry = query.data;
  if (entry === undefined) {
    return <FallbackScreen title={t('title')} query={query} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={formatFullName(entry.patient)}
        />
      }
      footer={<MainButton entry={entry} />}
    >
      <AppointmentCard entry={entry} />
      <ConsultationSteps entry={entry} />
      {entry.visit.status !== 'validated' && (
        <CancelTeleconsultationButton teleconsultationId={entry.id} />
      )}
    </Screen>
  );
}
