/** FIT's checksum, which is CRC-16/ARC. It reads every byte of a file, so it takes them four at a time. */

const POLYNOMIAL = 0xa001;

/** What each value of a byte adds to the checksum, once it and the bytes after it have gone through. */
function remaindersAfter(byteCount: number): Uint16Array {
    return Uint16Array.from({ length: 256 }, (_, byte) => {
        let remainder = byte;
        for (let bit = 0; bit < byteCount * 8; bit++) {
            remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
        }
        return remainder;
    });
}

let tables: readonly [Uint16Array, Uint16Array, Uint16Array, Uint16Array] | undefined;

/** One table for each byte of a word. They are built on the first import, and not at start-up. */
function remainders() {
    return (tables ??= [remaindersAfter(4), remaindersAfter(3), remaindersAfter(2), remaindersAfter(1)]);
}

function afterBytes(crc: number, bytes: Uint8Array): number {
    const [, , , last] = remainders();
    return bytes.reduce((sum, byte) => (sum >> 8) ^ (last[(sum ^ byte) & 0xff] as number), crc);
}

/** Words read low byte first on every phone. */
function afterWords(start: number, words: Int32Array): number {
    const [first, second, third, fourth] = remainders();
    let crc = start;
    for (let at = 0, count = words.length; at < count; at++) {
        const word = crc ^ (words[at] as number);
        crc =
            (first[word & 0xff] as number) ^
            (second[(word >> 8) & 0xff] as number) ^
            (third[(word >> 16) & 0xff] as number) ^
            (fourth[word >>> 24] as number);
    }
    return crc;
}

export function checksumOf(bytes: Uint8Array): number {
    // Words must start at a multiple of four.
    const leading = -bytes.byteOffset & 3;
    if (bytes.length < leading) return afterBytes(0, bytes);
    const words = new Int32Array(bytes.buffer, bytes.byteOffset + leading, (bytes.length - leading) >> 2);
    const crc = afterWords(afterBytes(0, bytes.subarray(0, leading)), words);
    return afterBytes(crc, bytes.subarray(leading + words.byteLength));
}
