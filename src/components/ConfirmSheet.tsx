import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Typography } from './Typography';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after onClose. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeAndConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={closeAndConfirm}
          />
          <Button
            label={t('actions.cancel')}
            variant="text"
            onPress={onClose}
          />
        </>
      }
    >
      <Typography color="secondaryText">{message}</Typography>
    </BottomSheet>
  );
}
