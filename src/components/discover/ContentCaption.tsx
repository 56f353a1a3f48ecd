import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentItem } from '../../api/schema';
import {
  estimateReadingMinutes,
  parseVideoId,
} from '../../domain/content/articles';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../Badge';
import { Row } from '../Layout';
import { Typography } from '../Typography';
import { CONTENT_APPEARANCES } from './contentAppearance';

/** The kind of an item, its date and its length. A webinar shows the date of its session instead. */
export function ContentCaption({ item }: { item: ContentItem }): ReactElement {
  const { t } = useTranslation('discover');
  const { formatDate } = useFormatters();
  const length =
    parseVideoId(item.mediaUrl) === null
      ? t('readingTime', { minutes: estimateReadingMinutes(item.body) })
      : t('media.video');
  return (
    <Row wrap gap="small" justify="space-between">
      <Badge
        label={t(`kinds.${item.kind}`)}
        {...CONTENT_APPEARANCES[item.kind]}
      />
      {item.startsAt === null && (
        <Typography variant="secondary">{`${formatDate(item.publishedAt)} · ${length}`}</Typography>
      )}
    </Row>
  );
}
