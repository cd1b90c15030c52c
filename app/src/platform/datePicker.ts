import type { IsoDate } from '@retail/core/domain';
import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  initialDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** The system's date picker. It opens when it mounts. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
