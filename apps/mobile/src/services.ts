import type { CaptureSources, ClientServices, PickedFile } from '@tracker/client';
import type { EmailMessage } from '@tracker/domain';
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

/** A square picture of a file in the file store. */
export interface MediaThumbnailProps {
  uri: string;
  mediaType: 'image' | 'video';
  size: number;
  /** Called when the file cannot be decoded. */
  onError(): void;
}

export interface Clipboard {
  /** Resolves with '' when the clipboard holds no text or the user denies access. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

/** `unknown`: the platform does not report the outcome. `unavailable`: no composer opened, for lack of a mail account. */
export type ComposeResult = 'sent' | 'not_sent' | 'unknown' | 'unavailable';

export type Haptic = 'selection' | 'success' | 'error';

/** Everything that an entry point supplies to the app. */
export interface Services extends ClientServices, CaptureSources {
  /** Resolves with the chosen action's value, or null when cancelled. */
  showAlert<const Value>(options: AlertOptions<Value>): Promise<Value | null>;
  playHaptic(haptic: Haptic): void;
  /** Resolves with an empty array when cancelled. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Picks any number of photos and videos. */
  pickMedia(): Promise<PickedFile[]>;
  /** Resolves with false when no app can show the file. On iOS the viewer cannot open over an editor or a sheet. */
  viewFile(uri: string, mimeType: string): Promise<boolean>;
  composeEmail(message: EmailMessage): Promise<ComposeResult>;
  /** Resolves with false when no app handles the URL. */
  openUrl(url: string): Promise<boolean>;
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  clipboard: Clipboard;
  MediaThumbnail: ComponentType<MediaThumbnailProps>;
  ButtonMenu: ComponentType<ButtonMenuProps>;
  RowMenu: ComponentType<RowMenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
