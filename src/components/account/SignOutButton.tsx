import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { SignOutSheet } from './SignOutSheet';

interface SignOutButtonProps {
  /** Shows the discreet "Use another account" instead of "Sign out". */
  isAccountSwitch?: boolean;
}

export function SignOutButton({
  isAccountSwitch,
}: SignOutButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {isAccountSwitch ? (
        <Button
          label={t('signIn.otherAccount')}
          variant="text"
          isCompact
          onPress={openSheet}
        />
      ) : (
        <Button
          label={t('signOut.label')}
          variant="danger"
          glyph={LogOut}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
