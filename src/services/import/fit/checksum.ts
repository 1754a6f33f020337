/** FIT's checksum, which is CRC-16/ARC. It reads every byte of a file, so it takes them four at a time. */

/** x¹⁶ + x¹⁵ + x² + 1, lowest bit first. */
const POLYNOMIAL = 0xa001;

/**
 * The checksum is a remainder, so taking away multiples of the polynomial leaves it as it is. One such multiple
 * is the polynomial with whole words in place of bits. It clears a word by flipping the 1st, 14th and 16th after
 * it, and leading zeros count for nothing. So any file folds down to its last 16 words, with no tables.
 */
function folded(bytes: Uint8Array): Uint8Array {
    const copy = new Uint8Array(bytes);
    const words = new Int32Array(copy.buffer, 0, copy.length >> 2);
    const cleared = words.length - 16;
    if (cleared <= 0) return copy;
    let word = 0;
    for (let at = 0; at < cleared; at++) {
        word ^= words[at] as number;
        (words[at + 14] as number) ^= word;
        (words[at + 16] as number) ^= word;
    }
    (words[cleared] as number) ^= word;
    return copy.subarray(cleared * 4);
}

export function checksumOf(bytes: Uint8Array): number {
    let crc = 0;
    for (const byte of folded(bytes)) {
        crc ^= byte;
        for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? POLYNOMIAL : 0);
    }
    return crc;
}
