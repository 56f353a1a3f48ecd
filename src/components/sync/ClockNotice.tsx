import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

export function ClockNotice({
  clockError,
}: {
  clockError: 'date' | 'time';
}): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Notice
      tone="advisory"
      glyph={ClockAlert}
      title={t(`clock.${clockError}.title`)}
      message={t(`clock.${clockError}.message`)}
    />
  );
}
