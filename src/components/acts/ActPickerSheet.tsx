import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BottomSheet } from '../BottomSheet';
import { ActPicker } from './ActPicker';

interface ActPickerSheetProps {
  /** Called after onClose. */
  onPick: (actCode: string) => void;
  onClose: () => void;
}

export function ActPickerSheet({
  onPick,
  onClose,
}: ActPickerSheetProps): ReactElement {
  const { t } = useTranslation('billing');
  const { height } = useWindowDimensions();

  function closeAndPick(actCode: string): void {
    onClose();
    onPick(actCode);
  }

  return (
    <BottomSheet title={t('acts.pickTitle')} onClose={onClose}>
      {/* At full height, the search field stays in place while the results change. */}
      <View style={{ minHeight: height }}>
        <ActPicker selectedCodes={[]} onToggle={closeAndPick} />
      </View>
    </BottomSheet>
  );
}
