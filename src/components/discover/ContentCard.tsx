import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ContentItem } from '../../api/schema';
import { splitParagraphs } from '../../domain/content/articles';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { Column } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { ContentCaption } from './ContentCaption';
import { WebinarDate } from './WebinarDate';

function ContentCardView({ item }: { item: ContentItem }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Card
      onPress={() =>
        navigation.navigate('ContentViewer', { contentId: item.id })
      }
    >
      <ContentCaption item={item} />
      <Column gap="tiny">
        <Typography variant="cardTitle">{item.title}</Typography>
        <Typography variant="secondary" numberOfLines={2}>
          {splitParagraphs(item.body)[0]}
        </Typography>
      </Column>
      {item.startsAt !== null && <WebinarDate startsAt={item.startsAt} />}
    </Card>
  );
}

export const ContentCard = memoByValue(ContentCardView);
