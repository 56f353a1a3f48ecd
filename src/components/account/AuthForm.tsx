import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Task } from '../../hooks/useTask';
import { Button } from '../Button';
import { Card } from '../Card';
import type { Glyph } from '../Icon';
import { Screen } from '../Screen';
import { BackButton } from '../ScreenHeader';
import { Headline } from './Headline';
import { PlainHeader } from './PlainHeader';

interface AuthFormProps {
  glyph?: Glyph;
  title: string;
  message: string;
  submitLabel: string;
  submit: Task<[]>;
  /** The fields. */
  children: ReactNode;
  /** Shown under the fields. */
  secondaryActions?: ReactNode;
}

/** The layout of the screens that precede a session. */
export function AuthForm({
  glyph,
  title,
  message,
  submitLabel,
  submit,
  children,
  secondaryActions,
}: AuthFormProps): ReactElement {
  const route = useRoute();
  const isFirstRoute = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  return (
    <Screen
      header={<PlainHeader>{!isFirstRoute && <BackButton />}</PlainHeader>}
      footer={
        <Button
          label={submitLabel}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <Headline glyph={glyph} title={title} message={message} />
      <Card gap="large">{children}</Card>
      {secondaryActions}
    </Screen>
  );
}
