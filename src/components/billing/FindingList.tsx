import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding, Fix, Severity } from '../../domain/checks/Finding';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useFormatters } from '../../hooks/useFormatters';
import { Column } from '../Layout';
import { Notice } from '../Notice';

// Suggestions come before advisories, since one tap on them changes the amount.
const SEVERITY_ORDER: Severity[] = ['blocking', 'suggestion', 'advisory'];

interface FindingListProps {
  findings: Finding[];
  /** Without it, findings show no links. */
  onFix?: (fix: Fix) => void;
}

export function FindingList({
  findings,
  onFix,
}: FindingListProps): ReactElement {
  const { t } = useTranslation('billing');
  const { formatDate, formatMoney } = useFormatters();
  const { getActLabel } = useActCatalogue();

  function describeFinding({ code, values }: Finding): string {
    const { actCode, otherActCode, date, limit, period, amountCents } = values;
    return t(`findings.${code}`, {
      act: actCode && getActLabel(actCode),
      otherAct: otherActCode && getActLabel(otherActCode),
      date: date && formatDate(date),
      period: period && t(`periods.${period}`),
      amount: amountCents && formatMoney(amountCents),
      limit,
    });
  }

  function getFixLabel(fix: Fix): string {
    const isPhotoFix = fix.kind === 'prescription' && fix.field === 'photoIds';
    return t(isPhotoFix ? 'fixes.photo' : `fixes.${fix.kind}`);
  }

  function renderFinding(finding: Finding, index: number): ReactElement {
    const { severity, fixes } = finding;
    const [action, secondaryAction] = onFix
      ? fixes.map(fix => ({
          label: getFixLabel(fix),
          onPress: () => onFix(fix),
        }))
      : [];
    return (
      <Notice
        key={index}
        tone={severity === 'suggestion' ? 'info' : severity}
        glyph={severity === 'suggestion' ? Lightbulb : undefined}
        message={describeFinding(finding)}
        action={action}
        secondaryAction={secondaryAction}
      />
    );
  }

  const sortedFindings = SEVERITY_ORDER.flatMap(severity =>
    findings.filter(finding => finding.severity === severity),
  );
  return <Column gap="small">{sortedFindings.map(renderFinding)}</Column>;
}
