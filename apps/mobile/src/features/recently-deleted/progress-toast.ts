import { toast } from 'sonner-native';

// Most writes end sooner, and a toast for them would only flash.
const TOAST_DELAY_MS = 200;

/** Shows `label` while a write that cannot be stopped or measured takes long, as with a large project. */
export async function runWithProgressToast(label: string, write: () => Promise<void>): Promise<void> {
  let toastId: string | number | undefined;
  const timer = setTimeout(() => {
    toastId = toast.loading(label, { duration: Infinity, dismissible: false });
  }, TOAST_DELAY_MS);
  try {
    await write();
  } finally {
    clearTimeout(timer);
    if (toastId !== undefined) toast.dismiss(toastId);
  }
}
