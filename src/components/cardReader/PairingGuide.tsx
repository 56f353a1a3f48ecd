import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { ReaderIllustration } from './ReaderIllustration';

const STEPS = [
  { name: 'switchOn', glyph: Power },
  { name: 'keepClose', glyph: Smartphone },
  { name: 'accept', glyph: Bluetooth },
] as const;

export function PairingGuide(): ReactElement {
  const { t } = useTranslation('cardReader');
  return (
    <>
      <Column align="center">
        <ReaderIllustration />
        <Typography color="secondaryText" align="center">
          {t('pairing.benefit')}
        </Typography>
      </Column>
      <Card>
        {STEPS.map(({ name, glyph }) => (
          <Row key={name}>
            <IconCircle glyph={glyph} />
            <Typography>{t(`pairing.steps.${name}`)}</Typography>
          </Row>
        ))}
      </Card>
      <Typography variant="secondary" align="center">
        {t('pairing.withoutReader')}
      </Typography>
    </>
  );
}
