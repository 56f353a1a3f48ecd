import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ArchiveCard } from '../../components/dataTransfer/ArchiveCard';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { sharePatientList } from '../../runtime/exports/sharePatientList';

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation('dataTransfer');
  const runtime = useRuntime();
  const exportList = useTask(() => sharePatientList(runtime));
  return (
    <Screen header={<ScreenHeader title={t('export.title')} />}>
      <Card>
        <ListRow
          title={t('patientList.title')}
          subtitle={t('patientList.hint')}
          leading={<IconCircle glyph={FileSpreadsheet} />}
        />
        <Button
          label={t('patientList.action')}
          glyph={Share}
          variant="secondary"
          isCompact
          isLoading={exportList.isRunning}
          onPress={exportList.run}
        />
      </Card>
      <ArchiveCard />
      <Notice
        tone="primary"
        glyph={ShieldAlert}
        message={t('export.privacy')}
      />
    </Screen>
  );
}
