import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pill from 'lucide-react-native/icons/pill';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import type { Glyph } from '../Icon';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';

interface PastVisitCardProps {
  visit: Visit;
  actSummary: string;
}

function Annotation({
  glyph,
  text,
}: {
  glyph: Glyph;
  text: string;
}): ReactElement {
  return (
    <Row gap="small" align="flex-start">
      <Icon glyph={glyph} color="secondaryText" size={17} />
      <Typography variant="secondary">{text}</Typography>
    </Row>
  );
}

export const PastVisitCard = memoByValue(
  ({ visit, actSummary }: PastVisitCardProps) => {
    const { t } = useTranslation(['patients', 'visit']);
    const { formatDate, formatTime } = useFormatters();
    const navigation = useNavigation<RootNavigation>();
    const visitedAt = visit.performedAt ?? visit.plannedAt;
    return (
      <Card onPress={() => navigation.navigate('Visit', { visitId: visit.id })}>
        <Row>
          <Column gap="tiny" align="flex-start" fill>
            <Typography variant="bodyStrong">
              {t('detail.dateAtTime', {
                date: formatDate(visitedAt),
                time: formatTime(visitedAt),
              })}
            </Typography>
            {visit.status === 'skipped' ? (
              <Badge
                label={t(`visit:skipReasons.${visit.skipReason ?? 'other'}`)}
                tone="advisory"
              />
            ) : (
              <Typography color="secondaryText">{actSummary}</Typography>
            )}
            {visit.givenTreatments.map(({ treatmentId, drug, dose }) => (
              <Annotation
                key={treatmentId}
                glyph={Pill}
                text={t('history.given', { treatment: `${drug}, ${dose}` })}
              />
            ))}
            {visit.note !== null && (
              <Annotation glyph={StickyNote} text={visit.note} />
            )}
          </Column>
          <Icon glyph={ChevronRight} color="secondaryText" />
        </Row>
      </Card>
    );
  },
);
