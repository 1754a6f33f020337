/** FIT's checksum, which is CRC-16/ARC. It reads every byte of a file, so it takes them two at a time. */

const POLYNOMIAL = 0xa001;

const BYTE_REMAINDERS = Uint16Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < 8; bit++) remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    return remainder;
});

const afterByte = (crc: number) => (crc >> 8) ^ (BYTE_REMAINDERS[crc & 0xff] as number);

/** Built on the first import, and not at start-up. */
let pairRemainders: Uint16Array | undefined;

export function checksumOf(bytes: Uint8Array, from: number, to: number): number {
    const remainders = (pairRemainders ??= new Uint16Array(2 ** 16).map((_, pair) =>
        afterByte(afterByte(pair)),
    ));
    // A copy, because pairs must start at an even address. They read low byte first on every phone.
    const aligned = new Uint8Array(bytes.subarray(from, to));
    const pairCount = aligned.length >> 1;
    const pairs = new Uint16Array(aligned.buffer, 0, pairCount);

    let crc = 0;
    for (let at = 0; at < pairCount; at++) crc = remainders[crc ^ (pairs[at] as number)] as number;
    return aligned.length % 2 === 0 ? crc : afterByte(crc ^ (aligned[aligned.length - 1] as number));
}
