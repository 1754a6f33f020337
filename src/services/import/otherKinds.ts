/** Tells archives from the other files that swimmers pick, and says of those how to get to the swims. */
import { isBackup } from '../backup/isBackup';

const SPREADSHEET =
    /^PK\x03\x04[^]{26}(\[Content_Types\]|_rels\/|docProps\/|xl\/|mimetype|Index\/[^]*\.iwa)|^\xd0\xcf\x11\xe0/;
const APPLE_HEALTH = /^PK\x03\x04[^]{26}apple_health_export|<(!DOCTYPE )?HealthData\b/;
const ZIP = /^PK(\x03\x04|\x05\x06)/;
const GZIP = /^\x1f\x8b/;

const EXPORT_FIT = 'Export the swim’s original FIT file instead.';

/** Matched, in order, against a file's first bytes taken one character each. */
const OTHER_KINDS: readonly (readonly [RegExp, string])[] = [
    [SPREADSHEET, 'This is a spreadsheet file. Open it, save the sheet as CSV, and import that.'],
    [
        APPLE_HEALTH,
        'This is Apple Health’s export, which Lanenote doesn’t read. Save your swims as FIT files with an app such as HealthFit or RunGap, and import those.',
    ],
    [GZIP, 'This is a Lanenote backup. Pick it by itself to restore it.'],
    [/^(\xff\xfe|\xfe\xff)/, 'This text is saved as UTF-16. Save it again as "CSV UTF-8", and import that.'],
    [/<TrainingCenterDatabase\b/, `This is a TCX file, which holds no pool lengths. ${EXPORT_FIT}`],
    [/<gpx\b/, `This is a GPX file, which holds a route and no pool lengths. ${EXPORT_FIT}`],
    [
        /^(\xef\xbb\xbf)?\s*(\{\s*["}]|\[\s*[[\]{"])/,
        'This is a JSON file. Export your swims as FIT or CSV instead.',
    ],
    [
        /^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html)/i,
        'This is an XML file or a web page. Export your swims as FIT or CSV instead.',
    ],
    [/^%PDF/, 'This is a PDF. Export your swims as FIT or CSV instead, or log them by hand.'],
    [
        /^(\x89PNG|\xff\xd8\xff|[^]{4}ftyphei)/,
        'This is a picture. Export the swim as FIT or CSV instead, or log it by hand.',
    ],
    [/\x00/, 'This is neither a FIT file nor a CSV file in UTF-8: it holds bytes that are not text.'],
    [/^\s*$/, 'This file is empty.'],
];

const BYTES_TO_TELL = 2048;

const startOf = (bytes: Uint8Array, count: number) => String.fromCharCode(...bytes.subarray(0, count));

/** Null for a file that is not to be unpacked, though it may be packed: a spreadsheet is a ZIP too. */
export function packingOf(bytes: Uint8Array): 'zip' | 'gzip' | null {
    const signature = startOf(bytes, 4);
    if (GZIP.test(signature)) return isBackup(bytes) ? null : 'gzip';
    if (!ZIP.test(signature)) return null;
    const start = startOf(bytes, BYTES_TO_TELL);
    return SPREADSHEET.test(start) || APPLE_HEALTH.test(start) ? null : 'zip';
}

/** Why a file that is no archive can't be read, or null when it may be a CSV. */
export function otherKindProblem(bytes: Uint8Array): string | null {
    const start = startOf(bytes, BYTES_TO_TELL);
    return OTHER_KINDS.find(([pattern]) => pattern.test(start))?.[1] ?? null;
}
