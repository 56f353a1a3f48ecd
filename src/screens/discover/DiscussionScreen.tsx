import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askQuestion } from '../../actions/discover/askQuestion';
import { DownloadedList } from '../../components/discover/DownloadedList';
import { QuestionCard } from '../../components/discover/QuestionCard';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MessageComposer } from '../../components/support/MessageComposer';
import { Typography } from '../../components/Typography';
import {
  findContentItem,
  listQuestions,
} from '../../database/repositories/contentItems';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { downloadQuestionPage } from '../../sync/support/downloadContent';

export function DiscussionScreen({
  route,
}: ScreenProps<'Discussion'>): ReactElement {
  const { contentId } = route.params;
  const { t } = useTranslation('discover');
  const { runAction } = useRuntime();
  const item = useQuery(findContentItem, contentId).data;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('discussion.title')} subtitle={item?.title} />
      }
      footer={
        <>
          <Typography variant="secondary">
            {t('discussion.privacyHint')}
          </Typography>
          <MessageComposer
            label={t('discussion.question')}
            onSend={text => runAction(askQuestion, contentId, text)}
          />
        </>
      }
    >
      <DownloadedList
        filter={contentId}
        listCachedItems={listQuestions}
        downloadPage={downloadQuestionPage}
        renderItem={question => <QuestionCard question={question} />}
        emptyState={
          <EmptyState
            glyph={MessageCircleQuestionMark}
            title={t('discussion.emptyTitle')}
            message={t('discussion.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
