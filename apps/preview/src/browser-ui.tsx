import type { AlertOptions, ButtonMenuProps, DatePickerProps, MenuItem, RowMenuProps } from '@tracker/mobile/services';
import { type ReactNode, useState } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { Pressable } from 'react-native';

interface DialogProps extends RowMenuProps {
  cancelLabel?: string;
  children?: ReactNode;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function Dialog({ title, items, onClose, cancelLabel = 'Cancel', children }: DialogProps): ReactNode {
  function selectItem(item: MenuItem): void {
    item.onSelect();
    onClose();
  }

  return createPortal(
    <dialog ref={openModal} aria-label={title} onCancel={onClose}>
      <h2>{title}</h2>
      {children}
      {items.map((item) => (
        <button
          key={item.label}
          aria-label={item.label}
          className={item.isDestructive ? 'destructive' : undefined}
          onClick={() => selectItem(item)}
        >
          {item.isChecked ? `✓ ${item.label}` : item.label}
        </button>
      ))}
      <button onClick={onClose}>{cancelLabel}</button>
    </dialog>,
    document.body,
  );
}

export function showAlert<Value>({
  title,
  message,
  actions = [],
  cancelLabel,
}: AlertOptions<Value>): Promise<Value | null> {
  const root = createRoot(document.createElement('div'));
  return new Promise<Value | null>((resolve) => {
    const items = actions.map((action) => ({ ...action, onSelect: () => resolve(action.value) }));
    root.render(
      <Dialog title={title} items={items} cancelLabel={cancelLabel} onClose={() => resolve(null)}>
        {message && <p>{message}</p>}
      </Dialog>,
    );
  }).finally(() => root.unmount());
}

export function RowMenu(props: RowMenuProps): ReactNode {
  return <Dialog {...props} />;
}

export function ButtonMenu({ label, items, children }: ButtonMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen && <Dialog title={label} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function DatePicker({ title, initialDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog title={title} items={[{ label: 'Done', onSelect: () => onSelect(date || initialDate) }]} onClose={onClose}>
      <input type="date" aria-label="Date picker" value={date} onChange={(event) => setDate(event.target.value)} />
    </Dialog>
  );
}
