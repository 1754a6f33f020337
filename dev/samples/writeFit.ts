/** Writes FIT bytes from plain messages, in any of the ways that watches lay them out. */
import { checksumOf } from '../../src/services/import/fit/checksum';

/** A field's number and its size in bytes. */
type Field = readonly [number, 1 | 2 | 4];

const SUMMARY = {
    timestamp: [253, 4],
    startTime: [2, 4],
    latitude: [3, 4],
    elapsedMs: [7, 4],
    timerMs: [8, 4],
    distanceCm: [9, 4],
    strokes: [10, 4],
} as const;

const MESSAGES = {
    fileId: [0, { type: [0, 1], manufacturer: [1, 2] }],
    session: [
        18,
        {
            ...SUMMARY,
            sport: [5, 1],
            subSport: [6, 1],
            heartRate: [16, 1],
            poolCm: [44, 2],
            poolUnit: [46, 1],
        },
    ],
    lap: [19, { ...SUMMARY, heartRate: [15, 1], stroke: [38, 1], activeLengths: [40, 2] }],
    record: [20, { timestamp: [253, 4], latitude: [0, 4], heartRate: [3, 1] }],
    length: [
        101,
        {
            timestamp: [253, 4],
            startTime: [2, 4],
            elapsedMs: [3, 4],
            timerMs: [4, 4],
            strokes: [5, 2],
            stroke: [7, 1],
            active: [12, 1],
        },
    ],
    activity: [34, { timestamp: [253, 4], localTimestamp: [5, 4] }],
} satisfies Record<string, [number, Record<string, Field>]>;

export interface FitMessage {
    kind: keyof typeof MESSAGES;
    /** A field that is left out is written as invalid. */
    fields: Partial<Record<string, number>>;
}

interface Layout {
    bigEndian?: boolean;
    developerFields?: boolean;
    compressedTimestamps?: boolean;
}

const BASE_TYPES = { 1: 0x02, 2: 0x84, 4: 0x86 };
const LOCAL_TYPES = Object.keys(MESSAGES);

function bytesOf(value: number, size: number, bigEndian = false): number[] {
    const bytes = Array.from({ length: size }, (_, index) => (Math.round(value) >>> (8 * index)) & 0xff);
    return bigEndian ? bytes.reverse() : bytes;
}

/** Puts a right checksum in the last two bytes. */
export function sealFit(bytes: Uint8Array): Uint8Array {
    bytes.set(bytesOf(checksumOf(bytes.subarray(0, -2)), 2), bytes.length - 2);
    return bytes;
}

export function writeFit(
    messages: readonly FitMessage[],
    { bigEndian, developerFields, compressedTimestamps }: Layout = {},
): Uint8Array {
    const defined = new Set<string>();
    const body = messages.flatMap(({ kind, fields }) => {
        const [number, layout] = MESSAGES[kind];
        const entries = Object.entries<Field>(layout);
        const local = LOCAL_TYPES.indexOf(kind);
        const definition = defined.has(kind)
            ? []
            : [
                  ...[
                      (developerFields ? 0x60 : 0x40) | local,
                      0,
                      bigEndian ? 1 : 0,
                      ...bytesOf(number, 2, bigEndian),
                  ],
                  ...[
                      entries.length,
                      ...entries.flatMap(([, [field, size]]) => [field, size, BASE_TYPES[size]]),
                  ],
                  ...(developerFields ? [1, 0, 3, 0] : []),
              ];
        defined.add(kind);
        const header = compressedTimestamps && kind === 'record' ? 0x80 | (local << 5) | 7 : local;
        const values = entries.flatMap(([name, [, size]]) =>
            bytesOf(fields[name] ?? 0xffffffff, size, bigEndian),
        );
        return [...definition, header, ...values, ...(developerFields ? [1, 2, 3] : [])];
    });
    const header = [
        12,
        0x20,
        ...bytesOf(2100, 2),
        ...bytesOf(body.length, 4),
        ...new TextEncoder().encode('.FIT'),
    ];
    return sealFit(Uint8Array.from(header.concat(body, 0, 0)));
}
