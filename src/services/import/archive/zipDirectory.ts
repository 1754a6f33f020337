/**
 * Lists a ZIP's entries from the directory at its end. fflate's own readers don't serve: one believes the
 * sizes that the archive states, and the other hunts for signatures, which it also finds inside a nested ZIP.
 */
import { type Allowance, damaged, unsupported } from './limits';

export interface ZipEntry {
    path: string;
    packed: Uint8Array;
    isDeflated: boolean;
    crc: number;
}

const END = { signature: 0x06054b50, bytes: 22, longestComment: 0xffff };
const END_64 = { signature: 0x06064b50, bytesBeforeEnd: 76 };
const ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER_BYTES = 30;

const STORED = 0;
const DEFLATED = 8;
const ENCRYPTED = 1;

/** Stands for a figure that is in the entry's ZIP64 field instead. */
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;

export function zipEntries(bytes: Uint8Array, allowance: Allowance): ZipEntry[] {
    const slice = (at: number, length: number) => {
        if (at < 0 || at + length > bytes.length) throw damaged();
        return bytes.subarray(at, at + length);
    };
    const number = (at: number, length: number) =>
        slice(at, length).reduceRight((value, byte) => value * 256 + byte, 0);

    let end = bytes.length - END.bytes;
    while (number(end, 4) !== END.signature) {
        if (bytes.length - END.bytes - end-- > END.longestComment) throw damaged();
    }
    const end64 = end - END_64.bytesBeforeEnd;
    const is64 = end64 >= 0 && number(end64, 4) === END_64.signature;
    const count = is64 ? number(end64 + 32, 8) : number(end + 10, 2);
    allowance.takeEntries(count);

    let next = is64 ? number(end64 + 48, 8) : number(end + 16, 4);
    return Array.from({ length: count }, () => {
        const at = next;
        if (number(at, 4) !== ENTRY.signature) throw damaged();
        const method = number(at + 10, 2);
        if (number(at + 8, 2) & ENCRYPTED) throw unsupported('has a password');
        if (method !== STORED && method !== DEFLATED) throw unsupported('is packed in an unusual way');

        const name = slice(at + ENTRY.bytes, number(at + 28, 2));
        const extraAt = at + ENTRY.bytes + name.length;
        const extraEnd = extraAt + number(at + 30, 2);
        next = extraEnd + number(at + 32, 2);

        let field = extraAt;
        while (field < extraEnd && number(field, 2) !== ZIP64_FIELD) field += 4 + number(field + 2, 2);
        let widened = 0;
        const [, packedBytes = 0, header = 0] = [24, 20, 42]
            .map((offset) => number(at + offset, 4))
            .map((value) => (value === SEE_ZIP64 ? number(field + 4 + 8 * widened++, 8) : value));

        const dataAt = header + LOCAL_HEADER_BYTES + number(header + 26, 2) + number(header + 28, 2);
        return {
            path: new TextDecoder().decode(name),
            packed: slice(dataAt, packedBytes),
            isDeflated: method === DEFLATED,
            crc: number(at + 16, 4),
        };
    });
}
