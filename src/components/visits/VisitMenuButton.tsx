import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundEntry } from '../../database/repositories/round';
import { formatFullName } from '../../utils/names';
import { IconButton } from '../IconButton';
import { VisitMenuSheet } from './VisitMenuSheet';

export function VisitMenuButton({
  entry,
}: {
  entry: RoundEntry;
}): ReactElement {
  const { t } = useTranslation('visit');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        glyph={Ellipsis}
        color="primary"
        label={t('menu.open', { name: formatFullName(entry.patient) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <VisitMenuSheet entry={entry} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
