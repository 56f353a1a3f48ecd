import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../api/schema';
import { findProfile } from '../../database/repositories/profiles';
import { isSettledByPatient } from '../../domain/claims/balances';
import type { Claim } from '../../domain/claims/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { buildPdf } from '../../utils/pdf/buildPdf';
import { useLineText } from '../billing/useLineText';
import { Button } from '../Button';
import { describeInvoicePdf } from './describeInvoicePdf';

export function SharePdfButton({
  claim,
}: {
  claim: Claim;
}): ReactElement | null {
  const { t } = useTranslation(['claims', 'common']);
  const { documents } = useServices();
  const formatters = useFormatters();
  const getLineText = useLineText(claim.careDate);
  const storedProfile = useQuery(findProfile).data;
  const share = useTask(async (profile: Profile) => {
    const content = describeInvoicePdf({
      ...formatters,
      claim,
      profile,
      t,
      getLineText,
    });
    await documents.shareFile({
      fileName: content.fileName,
      mimeType: 'application/pdf',
      bytes: await buildPdf(documents, content),
    });
  });

  if (!storedProfile) {
    return null;
  }
  return (
    <Button
      label="PDF"
      accessibilityLabel={t(
        isSettledByPatient(claim) ? 'pdf.shareReceipt' : 'pdf.shareInvoice',
      )}
      glyph={Share}
      variant="secondary"
      isCompact
      isLoading={share.isRunning}
      onPress={() => share.run(storedProfile)}
    />
  );
}
