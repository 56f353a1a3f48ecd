import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import {
  loadLanguage,
  loadLanguagePreference,
  saveLanguagePreference,
} from '../../localization/language';
import type { LanguagePreference } from '../../localization/language';
import { BottomSheet } from '../BottomSheet';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { SelectableCard } from '../SelectableCard';

const PREFERENCES: LanguagePreference[] = ['system', 'fr', 'en'];

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const services = useServices();
  const [preference, setPreference] = useState<LanguagePreference>('system');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    loadLanguagePreference(services).then(setPreference);
  }, [services]);

  const changeLanguage = useTask(async (selected: LanguagePreference) => {
    await saveLanguagePreference(services, selected);
    await i18n.changeLanguage(await loadLanguage(services));
    setPreference(selected);
    setIsSheetOpen(false);
  });

  return (
    <>
      <ListRow
        title={t('language')}
        subtitle={t(`languages.${preference}`)}
        leading={<IconCircle glyph={Languages} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('language')}
          onClose={() => setIsSheetOpen(false)}
        >
          {PREFERENCES.map(option => (
            <SelectableCard
              key={option}
              role="radio"
              title={t(`languages.${option}`)}
              isSelected={option === preference}
              onPress={() => changeLanguage.run(option)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
