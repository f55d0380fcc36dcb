import { getWriteErrorMessage } from './error-messages.ts';
import { useServices } from './services-context.ts';

type WriteRunner = (write: () => Promise<unknown>) => Promise<boolean>;

export function useWriteErrorAlert(): (error: unknown) => void {
  const { showAlert, playHaptic } = useServices();
  return (error) => {
    playHaptic('error');
    void showAlert({ title: "Couldn't save", message: getWriteErrorMessage(error), cancelLabel: 'OK' });
  };
}

/** Returns a function that runs a write, tells the user if it failed, and resolves with whether it succeeded. */
export function useWriteRunner(): WriteRunner {
  const showWriteError = useWriteErrorAlert();
  return async (write) => {
    try {
      await write();
      return true;
    } catch (error) {
      showWriteError(error);
      return false;
    }
  };
}
