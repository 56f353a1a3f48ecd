import type { i18n as I18n } from 'i18next';
import type { core } from 'zod';
import { translateMessage } from './Message';
import type { MessageKey, MessageValues } from './Message';

interface MessageParams {
  messageKey: MessageKey;
  values?: MessageValues;
}

/** Gives a zod refinement its message: `.refine(isValid, withMessage('patients:errors.ssnKey'))`. */
export function withMessage(
  messageKey: MessageKey,
  values?: MessageValues,
): { params: MessageParams } {
  return { params: { messageKey, values } };
}

function selectMinimumKey(origin: string, limit: number): MessageKey {
  if (origin === 'string') {
    return limit === 1
      ? 'common:validation.required'
      : 'common:validation.tooShort';
  }
  return origin === 'array'
    ? 'common:validation.tooFew'
    : 'common:validation.tooSmall';
}

function selectMaximumKey(origin: string): MessageKey {
  if (origin === 'string') {
    return 'common:validation.tooLong';
  }
  return origin === 'array'
    ? 'common:validation.tooMany'
    : 'common:validation.tooLarge';
}

/** Returns the message shown beside a field for a zod issue. */
export function describeIssue(i18n: I18n, issue: core.$ZodRawIssue): string {
  if (issue.code === 'custom' && issue.params) {
    const { messageKey, values } = issue.params as MessageParams;
    return translateMessage(i18n, messageKey, values);
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    return translateMessage(i18n, selectMinimumKey(issue.origin, limit), {
      limit,
    });
  }
  if (issue.code === 'too_big') {
    return translateMessage(i18n, selectMaximumKey(issue.origin), {
      limit: Number(issue.maximum),
    });
  }
  const isEmpty =
    issue.input === null || issue.input === undefined || issue.input === '';
  return i18n.t(isEmpty ? 'validation.required' : 'validation.invalid');
}
