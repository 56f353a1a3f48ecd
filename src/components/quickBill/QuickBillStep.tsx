import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Screen } from '../Screen';
import { StepHeader } from '../StepHeader';

interface QuickBillStepProps {
  title: string;
  stepNumber: number;
  /** Two when the prescription step is skipped. */
  stepCount?: number;
  /** The step's main button. Back is shown beside it, and option above. */
  footer?: { onBack: () => void; button: ReactElement; option?: ReactNode };
  children: ReactNode;
}

export function QuickBillStep({
  title,
  stepNumber,
  stepCount = 3,
  footer,
  children,
}: QuickBillStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackButton(useIsFocused() ? footer?.onBack : undefined);
  return (
    <Screen
      header={
        <StepHeader
          title={title}
          stepNumber={stepNumber}
          stepCount={stepCount}
          leading={
            <IconButton
              glyph={X}
              label={t('actions.close')}
              onPress={navigation.goBack}
            />
          }
        />
      }
      footer={
        footer && (
          <>
            {footer.option}
            <Row gap="small">
              <Column fill>
                <Button
                  label={t('actions.back')}
                  variant="secondary"
                  onPress={footer.onBack}
                />
              </Column>
              <Column style={styles.mainButton}>{footer.button}</Column>
            </Row>
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 2 },
});
