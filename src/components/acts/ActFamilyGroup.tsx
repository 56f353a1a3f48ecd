import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TariffAct } from '../../api/schema';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface ActFamilyGroupProps {
  title: string;
  acts: TariffAct[];
  selectedCodes: readonly string[];
  renderAct: (act: TariffAct) => ReactElement;
}

/** A family of acts, collapsed at first unless one of them is selected. */
export function ActFamilyGroup({
  title,
  acts,
  selectedCodes,
  renderAct,
}: ActFamilyGroupProps): ReactElement {
  const { t } = useTranslation('billing');
  const selectedCount = acts.filter(act =>
    selectedCodes.includes(act.code),
  ).length;
  const [isExpanded, setIsExpanded] = useState(selectedCount > 0);
  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={title}
          subtitle={t('acts.count', { count: acts.length })}
          trailing={
            <>
              {selectedCount > 0 && (
                <Badge
                  label={t('acts.selectedCount', { count: selectedCount })}
                />
              )}
              <Icon
                glyph={isExpanded ? ChevronUp : ChevronDown}
                color="secondaryText"
              />
            </>
          }
        />
      </Touchable>
      {isExpanded && acts.map(renderAct)}
    </Column>
  );
}
