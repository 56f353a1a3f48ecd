import { useNavigation } from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import type { RoundEntry } from '../../database/repositories/round';
import { getTimePart } from '../../domain/dates';
import { getCareTime } from '../../domain/scoring/performedTime';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { PatientAccess } from '../visits/PatientAccess';
import { VisitMenuButton } from '../visits/VisitMenuButton';
import { VisitBadges } from './VisitBadges';
import { VisitCardButton } from './VisitCardButton';

interface OpenVisitCardProps {
  entry: RoundEntry;
  actSummary: string;
  /** The next visit also shows how to reach the patient. */
  isNext: boolean;
  isLate: boolean;
  /** A visit of a later day cannot be billed yet. */
  isOnLaterDay: boolean;
}

function OpenVisitCardView({
  entry,
  actSummary,
  isNext,
  isLate,
  isOnLaterDay,
}: OpenVisitCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { visit, patient } = entry;
  return (
    <Card>
      <Row gap="small">
        <Column fill>
          <Touchable
            onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
          >
            <Row>
              <Avatar person={patient} />
              <Column gap="none" fill>
                <Row gap="small" align="flex-start" justify="space-between">
                  <Typography variant="cardTitle">
                    {formatFullName(patient)}
                  </Typography>
                  <Column>
                    <Typography variant="cardTitle" color="primary">
                      {getTimePart(getCareTime(visit))}
                    </Typography>
                  </Column>
                </Row>
                <Typography variant="secondary">{actSummary}</Typography>
              </Column>
            </Row>
          </Touchable>
        </Column>
        {isOnLaterDay && <VisitMenuButton entry={entry} />}
      </Row>
      <VisitBadges entry={entry} isLate={isLate} />
      {patient.nextVisitNote !== null && (
        <Notice
          tone="advisory"
          glyph={StickyNote}
          message={patient.nextVisitNote}
        />
      )}
      {isNext && <Divider />}
      {isNext && <PatientAccess patient={patient} />}
      {!isOnLaterDay && (
        <Row gap="small">
          <VisitCardButton entry={entry} isNext={isNext} />
          <VisitMenuButton entry={entry} />
        </Row>
      )}
    </Card>
  );
}

export const OpenVisitCard = memoByValue(OpenVisitCardView);
