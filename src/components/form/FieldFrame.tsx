import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { ErrorViewsContext } from './useScrollToError';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

export function FieldError({ message }: { message: string }): ReactElement {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (view === null || errorViews === null) {
      return undefined;
    }
    errorViews.add(view);
    return () => {
      errorViews.delete(view);
    };
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false} aria-live="polite">
      <Row gap="small" align="flex-start">
        <Icon glyph={CircleAlert} color="blocking" size={17} />
        <Typography variant="secondary" color="blocking" role="alert">
          {message}
        </Typography>
      </Row>
    </View>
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
