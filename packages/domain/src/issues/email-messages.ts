export interface EmailMessage {
  recipient: string;
  subject: string;
  /** Plain text. */
  body?: string;
}

/** Returns `[Project v1.0] Title`, or `[Project] Title` without a version. */
export function formatEmailSubject(projectName: string, versionLabel: string | null, title: string): string {
  if (versionLabel === null) return `[${projectName}] ${title}`;
  const prefix = /^v/i.test(versionLabel) ? '' : 'v';
  return `[${projectName} ${prefix}${versionLabel}] ${title}`;
}

/** Follows RFC 6068, which requires `%20` for a space and CRLF for a line break. */
export function formatMailtoUrl({ recipient, subject, body }: EmailMessage): string {
  const address = recipient.split('@').map(encodeURIComponent).join('@');
  const url = `mailto:${address}?subject=${encodeURIComponent(subject)}`;
  return body ? `${url}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}` : url;
}
