import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ClaimsScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={t('tabs.Claims')} leading={null} />;
}
