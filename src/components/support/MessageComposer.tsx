import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { messageSchema } from '../../domain/support/messageSchemas';
import { useTask } from '../../hooks/useTask';
import { describeIssue } from '../../localization/describeIssue';
import { radii, sizes, spacing, toPoints } from '../../theme/metrics';
import { inputTextStyle } from '../../theme/typography';
import { createStylesHook, useColors } from '../../theme/useColors';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { MAX_FONT_SCALE } from '../Typography';

interface MessageComposerProps {
  label: string;
  onSend: (text: string) => Promise<unknown>;
}

/** A growing text field and its send button, for a Screen's footer. */
export function MessageComposer({
  label,
  onSend,
}: MessageComposerProps): ReactElement {
  const { t, i18n } = useTranslation('support');
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const { error } = messageSchema.safeParse(
    { text },
    { error: rawIssue => describeIssue(i18n, rawIssue) },
  );
  const issue = error?.issues[0];
  const send = useTask(async () => {
    await onSend(messageSchema.parse({ text }).text);
    setText('');
  });

  return (
    <>
      {hasText && issue && <Notice tone="blocking" message={issue.message} />}
      <Row gap="small" align="flex-end">
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={issue !== undefined}
          onPress={send.run}
          style={styles.sendButton}
        >
          <Icon glyph={SendHorizontal} color="onPrimary" />
        </Touchable>
      </Row>
      <UnsavedChangesGuard isActive={hasText} />
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    input: {
      ...inputTextStyle,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      maxHeight: toPoints(132),
      paddingHorizontal: spacing.large,
      paddingTop: spacing.medium,
      paddingBottom: spacing.medium,
      borderRadius: radii.card,
      backgroundColor: colors.searchField,
      color: colors.text,
    },
    sendButton: {
      alignItems: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  }),
);
