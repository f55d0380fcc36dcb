import type { ClientServices } from '@tracker/client';
import type { ComponentType, ReactNode } from 'react';

export interface AlertOptions<Value> {
  title: string;
  message?: string;
  /** At most two, because an Android alert has three buttons. */
  actions?: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel: string;
}

export interface MenuItem {
  label: string;
  onSelect(): void;
  isChecked?: boolean;
  isDestructive?: boolean;
}

/** A menu that opens from `children`, which must not handle presses themselves. */
export interface ButtonMenuProps {
  label: string;
  items: MenuItem[];
  children: ReactNode;
}

/** Open while mounted. */
export interface RowMenuProps {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** Open while mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  onSelect(date: string): void;
  onClose(): void;
}

export type Haptic = 'selection' | 'success' | 'error';

/** Everything that an entry point supplies to the app. */
export interface Services extends ClientServices {
  /** Resolves with the chosen action's value, or null when cancelled. */
  showAlert<const Value>(options: AlertOptions<Value>): Promise<Value | null>;
  playHaptic(haptic: Haptic): void;
  ButtonMenu: ComponentType<ButtonMenuProps>;
  RowMenu: ComponentType<RowMenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
