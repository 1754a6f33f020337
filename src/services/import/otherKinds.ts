/** Recognises files that swimmers pick by mistake, and says how to get to the swim inside. */

const SAVE_AS_CSV = 'Open it, save the sheet as CSV, and import that.';
const EXPORT_FIT = 'It holds no pool lengths. Export the original FIT file instead.';

/** Matched, in order, against a file's first bytes taken one character each. */
const OTHER_KINDS: readonly (readonly [RegExp, string])[] = [
    [
        /^PK\x03\x04[^]*(\[Content_Types\]|_rels\/|docProps\/|xl\/|opendocument\.spreadsheet|\.iwa)|^\xd0\xcf\x11\xe0/,
        `This is a spreadsheet file. ${SAVE_AS_CSV}`,
    ],
    [
        /^PK[\x03\x05]/,
        'This is a ZIP archive. Unzip it in your Files app, then import the FIT or CSV file inside.',
    ],
    [/^\x1f\x8b/, 'This is a gzip (.gz) archive. Unpack it, then import the FIT or CSV file inside.'],
    [/^(\xff\xfe|\xfe\xff)/, 'This text is saved as UTF-16. Save it again as "CSV UTF-8", and import that.'],
    [/<(gpx|TrainingCenterDatabase)\b/, `This is a GPX or TCX file. ${EXPORT_FIT}`],
    [/\x00|^%PDF/, 'This is neither a FIT file nor a CSV file in UTF-8.'],
    [/^$/, 'This file is empty.'],
];

const BYTES_TO_TELL = 2048;

/** Why the file can't be read, or null when it may be a CSV. */
export function otherKindProblem(bytes: Uint8Array): string | null {
    const start = String.fromCharCode(...bytes.subarray(0, BYTES_TO_TELL));
    return OTHER_KINDS.find(([pattern]) => pattern.test(start))?.[1] ?? null;
}
