import { Platform } from 'react-native';
import type { NativeViews } from '../../Services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { FormScrollView } from './FormScrollView';
import { IosDateTimePicker } from './IosDateTimePicker';
import { VideoPlayer } from './VideoPlayer';

export const phoneViews: NativeViews = {
  DateTimePicker:
    Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  FormScrollView,
  VideoPlayer,
};
