import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ContentItem } from '../../api/schema';
import { splitParagraphs } from '../../domain/content/articles';
import { toPoints } from '../../theme/metrics';
import { LinkedText } from '../LinkedText';
import { Typography } from '../Typography';
import { ContentCaption } from './ContentCaption';
import { ContentMedia } from './ContentMedia';
import { WebinarSession } from './WebinarSession';

export function Article({ item }: { item: ContentItem }): ReactElement {
  const { id, title, startsAt, mediaUrl } = item;
  return (
    <>
      <ContentCaption item={item} />
      <Typography variant="screenTitle" role="heading" style={styles.title}>
        {title}
      </Typography>
      {startsAt !== null && (
        <WebinarSession webinar={{ id, title, startsAt }} />
      )}
      {mediaUrl !== null && (
        <ContentMedia url={mediaUrl} isWebinar={item.kind === 'webinar'} />
      )}
      {splitParagraphs(item.body).map((paragraph, index) => (
        <LinkedText key={index} text={paragraph} style={styles.paragraph} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: toPoints(26), lineHeight: toPoints(33) },
  paragraph: { fontSize: toPoints(17), lineHeight: toPoints(27) },
});
