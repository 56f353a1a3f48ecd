import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseVitalSigns } from '../../domain/vitals/parseVitalSigns';
import type { VitalReading } from '../../domain/vitals/vitalSigns';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { SpeechResult } from '../../services/SpeechToText';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Typography } from '../Typography';

type DictationFailure = Exclude<SpeechResult['outcome'], 'recognized'>;

export function DictationButton({
  onReadings,
}: {
  onReadings: (readings: VitalReading[]) => void;
}): ReactElement {
  const { t } = useTranslation(['vitals', 'common']);
  const { speechToText, linkOpener } = useServices();
  const [transcript, setTranscript] = useState<string | null>(null);
  const [failure, setFailure] = useState<DictationFailure | null>(null);
  const openSettings = useTask(() => linkOpener.openAppSettings());

  const dictation = useTask(async () => {
    setFailure(null);
    setTranscript(null);
    const result = await speechToText.recognizeSpeech();
    if (result.outcome !== 'recognized') {
      setFailure(result.outcome);
      return;
    }
    const readings = parseVitalSigns(result.text);
    setTranscript(result.text);
    setFailure(readings.length === 0 ? 'unrecognized' : null);
    onReadings(readings);
  });

  const stopListening = useCallback(() => {
    speechToText.stopListening();
  }, [speechToText]);
  // The microphone closes when the nurse leaves the screen.
  useFocusEffect(useCallback(() => stopListening, [stopListening]));

  return (
    <Column gap="small">
      {dictation.isRunning ? (
        <Button
          label={t('dictation.stop')}
          glyph={Square}
          isCompact
          onPress={stopListening}
        />
      ) : (
        <Button
          label={t('dictation.start')}
          glyph={Mic}
          variant="secondary"
          isCompact
          onPress={dictation.run}
        />
      )}
      <Typography variant="secondary" align="center" aria-live="polite">
        {transcript === null
          ? t('dictation.example')
          : t('dictation.heard', { transcript })}
      </Typography>
      {failure !== null && (
        <Notice
          tone="advisory"
          message={t(`dictation.failures.${failure}`)}
          action={
            failure === 'permission_denied'
              ? {
                  label: t('common:actions.openSettings'),
                  onPress: openSettings.run,
                }
              : undefined
          }
        />
      )}
    </Column>
  );
}
