import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StoredQuestion } from '../../database/localTables/support';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { LinkedText } from '../LinkedText';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';

interface QuestionProps {
  question: StoredQuestion;
}

function QuestionStatus({ question }: QuestionProps): ReactElement | null {
  const { t } = useTranslation('discover');
  const status =
    question.delivery === 'sent' ? question.status : question.delivery;
  if (status === 'answered') {
    return null;
  }
  return (
    <Row>
      <Badge
        label={t(`discussion.statuses.${status}`)}
        tone={status === 'pending' ? 'advisory' : 'primary'}
      />
    </Row>
  );
}

function QuestionCardView({ question }: QuestionProps): ReactElement {
  const { t } = useTranslation(['discover', 'support']);
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const authorName = question.isOwn ? t('discussion.you') : question.authorName;
  return (
    <Card gap="small">
      <Row justify="space-between">
        <Typography variant="bodyStrong">
          {authorName ?? t('discussion.colleague')}
        </Typography>
        <Typography variant="secondary">
          {formatDate(question.askedAt)}
        </Typography>
      </Row>
      <Typography selectable>{question.text}</Typography>
      {question.answer !== null && (
        <Column gap="tiny" style={styles.answer}>
          <Typography variant="label" color="primary">
            {t('support:chat.agent', { name: question.agentName })}
          </Typography>
          <LinkedText text={question.answer} />
        </Column>
      )}
      <QuestionStatus question={question} />
    </Card>
  );
}

export const QuestionCard = memoByValue(QuestionCardView);

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    answer: {
      padding: spacing.medium,
      borderRadius: radii.field,
      backgroundColor: colors.primaryTint,
    },
  }),
);
