import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';

interface ConfirmationPromptProps {
  valueCount: number;
  onConfirm: () => void;
  onDiscard: () => void;
}

/** Asks what to do with implausible or ambiguous values. */
export function ConfirmationPrompt({
  valueCount,
  onConfirm,
  onDiscard,
}: ConfirmationPromptProps): ReactElement {
  const { t } = useTranslation('vitals');
  return (
    <>
      <Notice
        tone="advisory"
        message={t('flagged.message', { count: valueCount })}
      />
      <Row>
        <Button
          label={t('flagged.discard')}
          variant="secondary"
          isCompact
          fill
          onPress={onDiscard}
        />
        <Button
          label={t('flagged.confirm')}
          isCompact
          fill
          onPress={onConfirm}
        />
      </Row>
    </>
  );
}
