import type { Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface ScrollHandle {
  scrollTo(offset: { y: number }): void;
}

/** A scroll view that keeps the focused field above the keyboard. */
export type FormScrollViewProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'keyboardShouldPersistTaps'
> & { ref?: Ref<ScrollHandle> };

export interface VideoPlayerProps {
  videoId: string;
  height: number;
  onError: () => void;
}
