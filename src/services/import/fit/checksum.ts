/** FIT's checksum, which is CRC-16/ARC. */

const POLYNOMIAL = 0xa001;

const REMAINDERS = Uint16Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < 8; bit++) remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    return remainder;
});

export function checksumOf(bytes: Uint8Array, from: number, to: number): number {
    // Without a JIT, a local is quicker to reach than a module constant, and this loop is half the import.
    const remainders = REMAINDERS;
    let crc = 0;
    for (let at = from; at < to; at++) {
        crc = (crc >> 8) ^ (remainders[(crc ^ (bytes[at] as number)) & 0xff] as number);
    }
    return crc;
}
