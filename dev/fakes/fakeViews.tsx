import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { TextField } from '../../src/components/form/TextField';
import { Typography } from '../../src/components/Typography';
import type { NativeViews } from '../../src/services/Services';
import type {
  DateTimePickerProps,
  VideoPlayerProps,
} from '../../src/services/views';

export const PICKER_PATTERNS = { date: 'dd/MM/yyyy', time: 'HH:mm' };

/** Takes the value as text, in a field labelled with its pattern. */
function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const pattern = PICKER_PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  const typedValue = parse(text, pattern, value);
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('actions.confirm')}
          isDisabled={!isValid(typedValue) || text.length !== pattern.length}
          onPress={() => onConfirm(typedValue)}
        />
      }
    >
      <TextField label={pattern} value={text} onChange={setText} />
    </BottomSheet>
  );
}

function FakeVideoPlayer({ videoId, height }: VideoPlayerProps): ReactElement {
  return (
    <Card style={{ height }}>
      <Typography>YouTube {videoId}</Typography>
    </Card>
  );
}

export const fakeViews: NativeViews = {
  DateTimePicker: FakeDateTimePicker,
  FormScrollView: ScrollView,
  VideoPlayer: FakeVideoPlayer,
};
