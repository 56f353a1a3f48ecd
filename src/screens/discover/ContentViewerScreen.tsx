import FileX from 'lucide-react-native/icons/file-x';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Article } from '../../components/discover/Article';
import { DownloadNotice } from '../../components/discover/DownloadNotice';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { findContentItem } from '../../database/repositories/contentItems';
import { hasDiscussion } from '../../domain/content/articles';
import { usePageDownload } from '../../hooks/usePageDownload';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';
import { downloadContentItem } from '../../sync/support/downloadContent';

export function ContentViewerScreen({
  navigation,
  route,
}: ScreenProps<'ContentViewer'>): ReactElement {
  const { contentId } = route.params;
  const { t } = useTranslation('discover');
  const query = useQuery(findContentItem, contentId);
  const download = usePageDownload(downloadContentItem, contentId);

  function renderMissingItem(): ReactElement {
    if (download.isLoading) {
      return <ListSkeleton rowCount={1} />;
    }
    if (download.hasFailed) {
      return <DownloadNotice onRetry={download.restart} />;
    }
    return (
      <EmptyState
        glyph={FileX}
        title={t('withdrawnTitle')}
        action={{
          label: t('browse'),
          onPress: () => navigation.popTo('Discover'),
        }}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        query.data &&
        hasDiscussion(query.data.kind) && (
          <Button
            label={t('discussion.open')}
            glyph={MessagesSquare}
            onPress={() => navigation.navigate('Discussion', { contentId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {item =>
          item === null ? renderMissingItem() : <Article item={item} />
        }
      </QueryContent>
    </Screen>
  );
}
