import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="small" align="flex-start" aria-live="polite">
      <Icon glyph={CircleAlert} color="blocking" size={17} />
      <Typography variant="secondary" color="blocking" role="alert">
        {message}
      </Typography>
    </Row>
  );
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="small">
      <Row justify="space-between">
        <Typography variant="label">{label}</Typography>
        {isOptional && (
          <Column>
            <Typography variant="secondary">{t('fields.optional')}</Typography>
          </Column>
        )}
      </Row>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Typography variant="secondary">{hint}</Typography>
      )}
    </Column>
  );
}
