import { Fragment, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit, VitalSignType } from '../../api/schema';
import { useVitalEntries } from '../../hooks/useVitalEntries';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Section } from '../Section';
import { ConfirmationPrompt } from './ConfirmationPrompt';
import { DictationButton } from './DictationButton';
import { VitalField } from './VitalField';

const FIELD_ROWS: VitalSignType[][] = [
  ['bp_sys', 'bp_dia'],
  ['pulse', 'temp'],
  ['glucose', 'spo2'],
];

/** The first digit of most values is implausible, so flags wait for a pause in typing. */
const FLAG_DELAY_MS = 1000;

function VitalsEditor({ visitId }: { visitId: string }): ReactElement {
  const editor = useVitalEntries(visitId);
  const [recentKeystrokeCount, setRecentKeystrokeCount] = useState(0);
  const flaggedTypes =
    recentKeystrokeCount > 0
      ? []
      : editor.flaggedEntries.map(entry => entry.type);
  const lastFlaggedType = flaggedTypes[flaggedTypes.length - 1];

  useEffect(() => {
    if (recentKeystrokeCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setRecentKeystrokeCount(0), FLAG_DELAY_MS);
    return () => clearTimeout(timer);
  }, [recentKeystrokeCount]);

  function enterText(type: VitalSignType, text: string): void {
    setRecentKeystrokeCount(count => count + 1);
    editor.enterText(type, text);
  }

  return (
    <Card>
      <DictationButton onReadings={editor.enterReadings} />
      {FIELD_ROWS.map(types => (
        <Fragment key={types[0]}>
          <Row align="flex-start">
            {types.map(type => (
              <VitalField
                key={type}
                type={type}
                entry={editor.entries[type]}
                isFlagged={flaggedTypes.includes(type)}
                onChange={text => enterText(type, text)}
                onBlur={() => setRecentKeystrokeCount(0)}
              />
            ))}
          </Row>
          {types.some(type => type === lastFlaggedType) && (
            <ConfirmationPrompt
              valueCount={flaggedTypes.length}
              onConfirm={editor.confirmFlagged}
              onDiscard={editor.discardFlagged}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

/** The Visit screen's section for typing or dictating vitals. */
export function VisitVitals({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('vitals');
  return (
    <Section title={t('title')}>
      <VitalsEditor key={visit.id} visitId={visit.id} />
    </Section>
  );
}
