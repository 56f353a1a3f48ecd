import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Headline } from '../../components/account/Headline';
import { PlainHeader } from '../../components/account/PlainHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';

const BENEFITS = [
  { name: 'billing', glyph: ReceiptEuro, tone: 'info' },
  { name: 'checks', glyph: ShieldCheck, tone: 'success' },
  { name: 'offline', glyph: WifiOff, tone: 'primary' },
] as const;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Screen
      header={<PlainHeader />}
      footer={
        <>
          <Button
            label={t('signIn.submit')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label={t('welcome.signUp')}
            variant="secondary"
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }
    >
      <Column gap="gutter" justify="center" style={styles.content}>
        <Headline title={t('welcome.title')} message={t('welcome.message')} />
        <Card gap="large">
          {BENEFITS.map(({ name, glyph, tone }) => (
            <ListRow
              key={name}
              leading={<IconCircle glyph={glyph} tone={tone} />}
              title={t(`welcome.${name}.title`)}
              subtitle={t(`welcome.${name}.message`)}
            />
          ))}
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
