/** Decodes FIT bytes into the messages that a pool swim needs, stepping over all the rest. */
import { Refusal } from '../../../models/errors';
import { checksumOf } from './checksum';
import { type FitFile, MESSAGES, SPORT_SWIMMING } from './profile';

const SHORT_HEADER_BYTES = 12;
const CHECKSUM_BYTES = 2;
const SIGNATURE = { at: 8, text: '.FIT' };

const COMPRESSED_TIMESTAMP = 0x80;
const DEFINITION = 0x40;
const DEVELOPER_FIELDS = 0x20;
const LOCAL_TYPE = 0x0f;
const FIELD_DEFINITION_BYTES = 3;

/** Positions only show that a session was outdoors, for which a sample does. */
const POSITIONS_A_SAMPLE = 32;

/** By base type: its size, and the value that means "not recorded". Text and floats are never wanted. */
const INTEGER_TYPES: Partial<Record<number, { size: number; invalid: number }>> = {
    0: { size: 1, invalid: 0xff },
    1: { size: 1, invalid: 0x7f },
    2: { size: 1, invalid: 0xff },
    3: { size: 2, invalid: 0x7fff },
    4: { size: 2, invalid: 0xffff },
    5: { size: 4, invalid: 0x7fffffff },
    6: { size: 4, invalid: 0xffffffff },
    10: { size: 1, invalid: 0 },
    11: { size: 2, invalid: 0 },
    12: { size: 4, invalid: 0 },
    13: { size: 1, invalid: 0xff },
};

const WANTED: Partial<Record<number, { name: keyof FitFile; fields: Partial<Record<number, string>> }>> =
    MESSAGES;

interface Field {
    name: string;
    offset: number;
    size: number;
    invalid: number;
}

interface Layout {
    size: number;
    littleEndian: boolean;
    /** Null when messages of this layout are skipped. */
    name: keyof FitFile | null;
    fields: Field[];
    /** Where there is one, a message is skipped unless this has a value. */
    required?: Field;
}

const cutOff = () => new Refusal('This FIT file is cut off before its end. Export or copy it again.');
const damaged = () => new Refusal('This FIT file is damaged. Export or copy it again.');

export function isFit(bytes: Uint8Array, start = 0): boolean {
    const at = start + SIGNATURE.at;
    return String.fromCharCode(...bytes.subarray(at, at + SIGNATURE.text.length)) === SIGNATURE.text;
}

/** Reads the definition whose body starts at `start`, and says where it ends. */
function readDefinition(view: DataView, start: number, limit: number, header: number) {
    const byteAt = (at: number) => {
        if (at >= limit) throw damaged();
        return view.getUint8(at);
    };
    const fieldCount = byteAt(start + 4);
    const littleEndian = byteAt(start + 1) === 0;
    const wanted = WANTED[view.getUint16(start + 2, littleEndian)];
    const layout: Layout = { size: 0, littleEndian, name: wanted?.name ?? null, fields: [] };

    let at = start + 5;
    for (let field = 0; field < fieldCount; field++, at += FIELD_DEFINITION_BYTES) {
        const size = byteAt(at + 1);
        const name = wanted?.fields[byteAt(at)];
        const type = name === undefined ? undefined : INTEGER_TYPES[byteAt(at + 2) & 0x1f];
        if (name && type && type.size <= size) layout.fields.push({ name, offset: layout.size, ...type });
        layout.size += size;
    }
    const developerFieldCount = header & DEVELOPER_FIELDS ? byteAt(at++) : 0;
    for (let field = 0; field < developerFieldCount; field++, at += FIELD_DEFINITION_BYTES) {
        layout.size += byteAt(at + 1);
    }
    // Second-by-second records are the bulk of a file, and matter only if they hold a position.
    if (layout.name === 'positions') {
        layout.required = layout.fields.find(({ name, size }) => name === 'latitude' && size === 4);
        if (!layout.required) layout.name = null;
    }
    return { layout, end: at };
}

function readMessage(view: DataView, start: number, { fields, littleEndian }: Layout) {
    const message: Partial<Record<string, number>> = {};
    for (const { name, offset, size, invalid } of fields) {
        const at = start + offset;
        const value =
            size === 4
                ? view.getUint32(at, littleEndian)
                : size === 2
                  ? view.getUint16(at, littleEndian)
                  : view.getUint8(at);
        if (value !== invalid) message[name] = value;
    }
    return message;
}

function readRecords(bytes: Uint8Array, view: DataView, start: number, end: number): FitFile {
    const file: FitFile = { fileIds: [], activities: [], sessions: [], laps: [], positions: [], lengths: [] };
    const layouts: Layout[] = [];
    let positionCount = 0;
    let at = start;
    while (at < end) {
        const header = bytes[at++] as number;
        if ((header & (COMPRESSED_TIMESTAMP | DEFINITION)) === DEFINITION) {
            const definition = readDefinition(view, at, end, header);
            layouts[header & LOCAL_TYPE] = definition.layout;
            at = definition.end;
            continue;
        }
        const layout = layouts[header & COMPRESSED_TIMESTAMP ? (header >> 5) & 3 : header & LOCAL_TYPE];
        if (layout === undefined || at + layout.size > end) throw damaged();
        if (layout.name !== null) {
            const { required } = layout;
            const isWanted =
                !required ||
                (view.getUint32(at + required.offset, layout.littleEndian) !== required.invalid &&
                    positionCount++ % POSITIONS_A_SAMPLE === 0);
            if (isWanted) file[layout.name].push(readMessage(view, at, layout));
        }
        at += layout.size;
    }
    return file;
}

function decodePart(bytes: Uint8Array, view: DataView, start: number): { file: FitFile; next: number } {
    const headerBytes = view.getUint8(start);
    const end = start + headerBytes + view.getUint32(start + 4, true);
    if (end + CHECKSUM_BYTES > bytes.length) throw cutOff();
    if (headerBytes < SHORT_HEADER_BYTES) throw damaged();
    const file = readRecords(bytes, view, start + headerBytes, end);
    // Nothing is taken from a part with no swimming in it, so it needs no checking.
    const isUsed = file.lengths.length > 0 || file.sessions.some(({ sport }) => sport === SPORT_SWIMMING);
    if (isUsed && checksumOf(bytes.subarray(start, end)) !== view.getUint16(end, true)) throw damaged();
    return { file, next: end + CHECKSUM_BYTES };
}

/**
 * Several FIT files may follow each other in one, such as a swim and a chest strap's heart rates. Gives those
 * before the first that can't be read, and what is wrong with that one.
 */
export function decodeFit(bytes: Uint8Array): { files: FitFile[]; fault: Refusal | null } {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const files: FitFile[] = [];
    try {
        for (let start = 0; isFit(bytes, start);) {
            const { file, next } = decodePart(bytes, view, start);
            files.push(file);
            start = next;
        }
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { files, fault: error };
    }
    return { files, fault: null };
}
