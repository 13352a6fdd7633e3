/** The part of the FIT profile that a workout file uses. The encoder itself knows no profile. */
import { FitBaseType, type FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

export const FILE_TYPE_WORKOUT = 5;
export const MANUFACTURER_DEVELOPMENT = 255;
export const SPORT_RUNNING = 1;
export const DURATION_TYPES = { time: 0, distance: 1, repeat: 6 };
export const TARGET_TYPES = { speed: 0, open: 2 };
export const INTENSITIES = { run: 0, rest: 1, warmup: 2, cooldown: 3 };

const ENUM = { baseType: FitBaseType.Enum, size: 1 };
const UINT16 = { baseType: FitBaseType.Uint16, size: 2 };
const UINT32 = { baseType: FitBaseType.Uint32, size: 4 };
const NONZERO_UINT32 = { baseType: FitBaseType.Uint32z, size: 4 };
const STRING = { baseType: FitBaseType.String, size: 48 };

const MESSAGE_NUMBERS = { fileId: 0, workout: 26, workoutStep: 27 };

const MESSAGE_FIELDS = {
  fileId: {
    type: { number: 0, ...ENUM },
    manufacturer: { number: 1, ...UINT16 },
    product: { number: 2, ...UINT16 },
    serialNumber: { number: 3, ...NONZERO_UINT32 },
    timeCreated: { number: 4, ...UINT32 },
  },
  workout: {
    sport: { number: 4, ...ENUM },
    stepCount: { number: 6, ...UINT16 },
    name: { number: 8, ...STRING },
  },
  workoutStep: {
    messageIndex: { number: 254, ...UINT16 },
    name: { number: 0, ...STRING },
    durationType: { number: 1, ...ENUM },
    /** Milliseconds, centimeters, or for a repeat the index of the first step to repeat. */
    durationValue: { number: 2, ...UINT32 },
    targetType: { number: 3, ...ENUM },
    /** Zero for a custom range, or for a repeat the number of rounds. */
    targetValue: { number: 4, ...UINT32 },
    /** Speeds are in millimeters a second. */
    customTargetLow: { number: 5, ...UINT32 },
    customTargetHigh: { number: 6, ...UINT32 },
    intensity: { number: 7, ...ENUM },
    notes: { number: 8, ...STRING },
  },
};

type MessageName = keyof typeof MESSAGE_FIELDS;

export type FitMessage<Name extends MessageName> = Partial<
  Record<keyof (typeof MESSAGE_FIELDS)[Name], number | string>
>;

/** Truncates at a character boundary, and leaves room for the terminating NUL. */
function encodeString(text: string): Uint8Array {
  const bytes = new Uint8Array(STRING.size);
  new TextEncoder().encodeInto(text, bytes.subarray(0, -1));
  return bytes;
}

export function writeMessage<Name extends MessageName>(
  encoder: FitEncoder,
  name: Name,
  message: FitMessage<Name>,
): void {
  const fields: FitEncoderField[] = [];
  for (const [key, definition] of Object.entries(MESSAGE_FIELDS[name])) {
    const value = message[key as keyof FitMessage<Name>];
    if (value === undefined) continue;
    fields.push({ ...definition, value: typeof value === 'string' ? encodeString(value) : value });
  }
  encoder.writeMessage(MESSAGE_NUMBERS[name], fields);
}
