import { v5 as createUuidV5 } from 'uuid';

const NAMESPACE = 'b1f0c7de-52a4-4c1b-9a57-3d6e8f20a9c4';

/** The id of a record that sync creates. Equal `parts` give an equal id, so a repeated push adds no second record. */
export function deriveId(...parts: (string | number)[]): string {
  return createUuidV5(parts.join(' '), NAMESPACE);
}
