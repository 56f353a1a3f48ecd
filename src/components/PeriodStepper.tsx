import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { capitalizeFirstLetter } from '../utils/capitalizeFirstLetter';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Typography } from './Typography';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

/** A day, month or year between two arrows, for a ScreenHeader. */
export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <Row justify="space-between">
      <IconButton
        glyph={ChevronLeft}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Typography variant="cardTitle" align="center" aria-live="polite">
        {capitalizeFirstLetter(title)}
      </Typography>
      <IconButton
        glyph={ChevronRight}
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
