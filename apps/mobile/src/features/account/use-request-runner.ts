import { hasHttpStatus, HttpError, NetworkError } from '@tracker/client';

import { useServices } from '../../ui/services-context.ts';

export function getRequestErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return "The server can't be reached. Check your connection.";
  return error instanceof HttpError ? 'The server had a problem. Try again later.' : 'Please try again.';
}

/** Returns a function that sends a request and tells the user if it failed. */
export function useRequestRunner(failureTitle: string): (sendRequest: () => Promise<void>) => Promise<void> {
  const { showAlert, playHaptic } = useServices();
  return (sendRequest) =>
    sendRequest().catch((error: unknown) => {
      // These end the session, and Sign-in explains why.
      if (hasHttpStatus(error, 401, 410)) return;
      playHaptic('error');
      void showAlert({ title: failureTitle, message: getRequestErrorMessage(error), cancelLabel: 'OK' });
    });
}
