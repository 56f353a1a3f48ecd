import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { ActDaysField } from './ActDaysField';
import { ActTimesField } from './ActTimesField';
import type { PrescriptionFormProps } from './PrescriptionFormProps';

interface ActScheduleCardProps extends PrescriptionFormProps {
  index: number;
  name: string;
  onRemove: () => void;
}

export function ActScheduleCard({
  form,
  index,
  name,
  onRemove,
}: ActScheduleCardProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { field: times } = useController({
    control: form.control,
    name: `acts.${index}.times`,
  });
  return (
    <Card>
      <Row>
        <Column fill>
          <Typography variant="cardTitle">{name}</Typography>
        </Column>
        <IconButton
          glyph={Trash}
          color="secondaryText"
          label={t('form.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <Divider />
      <ActTimesField times={times.value} onChange={times.onChange} />
      <ActDaysField form={form} index={index} />
    </Card>
  );
}
