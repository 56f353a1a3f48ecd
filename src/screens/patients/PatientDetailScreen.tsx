import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FallbackScreen } from '../../components/FallbackScreen';
import { FilterPills } from '../../components/FilterPills';
import { IconButton } from '../../components/IconButton';
import { PatientHistory } from '../../components/patients/PatientHistory';
import { PatientOverview } from '../../components/patients/PatientOverview';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VitalsHistory } from '../../components/vitals/VitalsHistory';
import { getRecord } from '../../database/readRecords';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';
import { formatFullName } from '../../utils/names';

const TABS = ['overview', 'history', 'vitals'] as const;

export function PatientDetailScreen({
  navigation,
  route,
}: ScreenProps<'PatientDetail'>): ReactElement {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  const query = useQuery(getRecord<'patient'>, 'patient', patientId);
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const patient = query.data;
  if (patient === undefined) {
    return <FallbackScreen title={t('detail.title')} query={query} />;
  }
  const isEditable = patient.deletedAt === null;

  return (
    <Screen
      key={tab}
      isScrollable={tab !== 'history'}
      header={
        <ScreenHeader
          title={
            tab === 'overview' ? t('detail.title') : formatFullName(patient)
          }
          trailing={
            isEditable && (
              <IconButton
                glyph={Pencil}
                label={t('form.editTitle')}
                onPress={() =>
                  navigation.navigate('PatientForm', { patientId })
                }
              />
            )
          }
        >
          <FilterPills
            options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </ScreenHeader>
      }
      footer={
        isEditable &&
        tab === 'overview' && (
          <Button
            label={t('detail.addPrescription')}
            glyph={Plus}
            onPress={() =>
              navigation.navigate('PrescriptionForm', { patientId })
            }
          />
        )
      }
    >
      {tab === 'overview' && <PatientOverview patient={patient} />}
      {tab === 'history' && <PatientHistory patientId={patientId} />}
      {tab === 'vitals' && <VitalsHistory patientId={patientId} />}
    </Screen>
  );
}
