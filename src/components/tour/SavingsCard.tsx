import CircleCheck from 'lucide-react-native/icons/circle-check';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AVERAGE_SPEED_KMH } from '../../domain/tour/estimateTravel';
import type { TourProposal } from '../../domain/tour/proposeTour';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { describeSavings } from './describeSavings';

export function SavingsCard({
  proposals,
}: {
  proposals: TourProposal[];
}): ReactElement {
  const { t } = useTranslation('tour');
  const formatters = useFormatters();
  const hasMoves = proposals.some(({ moves }) => moves.length > 0);
  return (
    <Card>
      <Row>
        <IconCircle
          glyph={hasMoves ? Route : CircleCheck}
          tone="success"
          size={48}
        />
        <Column fill>
          <Typography variant="screenTitle" aria-live="polite">
            {describeSavings(proposals, t, formatters)}
          </Typography>
        </Column>
      </Row>
      <Typography variant="secondary">
        {t('estimate', { speed: AVERAGE_SPEED_KMH })}
      </Typography>
    </Card>
  );
}
