import { HttpError, NetworkError } from '@tracker/client';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Returns the cause that is shown beneath "Couldn't sign in — try again". */
export function getSignInFailureCause(error: unknown): string {
  if (error instanceof NetworkError) return "The server can't be reached. Check your connection.";
  if (!(error instanceof HttpError)) return "Your sign-in couldn't be saved on this device.";

  switch (error.response.status) {
    case 401:
      return 'That code is wrong or has expired.';
    case 429: {
      const retryAfterSeconds = Number(error.response.headers.get('Retry-After')) || 60;
      return `Too many attempts. Wait ${formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: 'ceil' })}.`;
    }
    case 503:
      return "The server couldn't send the e-mail.";
    default:
      return 'The server had a problem.';
  }
}
