/**
 * Describes the messages that a client holds: their range of sequence numbers, and the sum of those
 * numbers. The sum changes when a message in the range is deleted, hidden, restored, blocked or
 * committed late, so a poll detects all of these without a change log.
 */
export interface Cursor {
  firstSequence: number;
  lastSequence: number;
  checksum: number;
}

export function createCursor(firstSequence: number): Cursor {
  return { firstSequence, lastSequence: 0, checksum: 0 };
}

/** `messages` must be in ascending order and follow the cursor's range. */
export function extendCursor(cursor: Cursor, messages: { sequence: number }[]): Cursor {
  return {
    firstSequence: cursor.firstSequence,
    lastSequence: messages.at(-1)?.sequence ?? cursor.lastSequence,
    checksum: messages.reduce((sum, { sequence }) => sum + sequence, cursor.checksum),
  };
}

export function serializeCursor({ firstSequence, lastSequence, checksum }: Cursor): string {
  return `${firstSequence}.${lastSequence}.${checksum}`;
}

export function parseCursor(text: string): Cursor {
  const [firstSequence = 0, lastSequence = 0, checksum = 0] = text.split('.').map(Number);
  return { firstSequence, lastSequence, checksum };
}
