import { emailAddressSchema, issueFieldsSchema, reporterFieldsSchema } from '@tracker/domain';

import { shortenText } from '../import/shorten-text.ts';

const MAX_TITLE_LENGTH = issueFieldsSchema.shape.title.maxLength ?? Infinity;
const MAX_NAME_LENGTH = reporterFieldsSchema.shape.name.maxLength ?? Infinity;

const FROM_LINE_PATTERN = /^[> \t]*From:[ \t]*(\S.{0,399})/im;
const ADDRESS_PATTERN = /[^\s<>()[\]:"]+@[^\s<>()[\]:"]+/;
// The lines that precede the subject of a copied or forwarded e-mail.
const ENVELOPE_LINE_PATTERN = /^(?:(?:From|To|Cc|Date|Sent|Reply-To):|-+ ?Forwarded message|Begin forwarded message:)/i;

export interface Sender {
  name: string;
  email: string | null;
}

/** Reads the first `From:` line, such as `From: "Beta tester" <tester@example.com>`. */
export function findSender(text: string): Sender | null {
  const fromValue = FROM_LINE_PATTERN.exec(text)?.[1];
  if (!fromValue) return null;

  const email = emailAddressSchema.safeParse(ADDRESS_PATTERN.exec(fromValue)?.[0]).data ?? null;
  const name = fromValue.replace(/[<([].*|"/g, '').trim() || email;
  return name ? { name: shortenText(name, MAX_NAME_LENGTH), email } : null;
}

/** The first line, or an e-mail's subject, is the title. A line too long for a title also stays in the description. */
export function splitSharedText(text: string): { title: string; description: string } {
  const lines = text.split(/\r\n?|\n/);
  const titleIndex = lines.findIndex((line) => line.trim() !== '' && !ENVELOPE_LINE_PATTERN.test(line));
  const titleLine = (lines[titleIndex] ?? '').replace(/^Subject:/i, '').trim();
  const title = shortenText(titleLine, MAX_TITLE_LENGTH);
  const otherLines = lines.filter((_line, index) => index !== titleIndex || title !== titleLine);
  return { title, description: otherLines.join('\n').replace(/^\n+/, '').trimEnd() };
}
