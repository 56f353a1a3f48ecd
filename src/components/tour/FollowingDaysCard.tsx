import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FOLLOWING_DAY_COUNT } from '../../database/repositories/tours';
import { groupBy } from '../../domain/groupBy';
import type { TourProposal } from '../../domain/tour/proposeTour';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeFirstLetter } from '../../utils/capitalizeFirstLetter';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ToggleField } from '../form/ToggleField';
import { ListRow } from '../ListRow';
import { Typography } from '../Typography';
import { describeSavings } from './describeSavings';
import { MissedWindowsNotice } from './MissedWindowsNotice';

interface FollowingDaysCardProps {
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
  /** Undefined during the search. */
  proposals: TourProposal[] | undefined;
}

export function FollowingDaysCard({
  isIncluded,
  onChange,
  proposals,
}: FollowingDaysCardProps): ReactElement {
  const { t } = useTranslation('tour');
  const formatters = useFormatters();
  const days = [...groupBy(proposals ?? [], ({ tour }) => tour.date)];
  return (
    <Card>
      <ToggleField
        label={t('following.toggle', { dayCount: FOLLOWING_DAY_COUNT })}
        value={isIncluded}
        onChange={onChange}
      />
      {isIncluded && days.length === 0 && (
        <Typography variant="secondary">
          {t(proposals ? 'following.empty' : 'searching')}
        </Typography>
      )}
      {days.map(([date, dayProposals]) => (
        <Fragment key={date}>
          <Divider />
          <ListRow
            title={capitalizeFirstLetter(formatters.formatLongDate(date))}
            subtitle={describeSavings(dayProposals, t, formatters)}
          />
          <MissedWindowsNotice proposals={dayProposals} />
        </Fragment>
      ))}
    </Card>
  );
}
