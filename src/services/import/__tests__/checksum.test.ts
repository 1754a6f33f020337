import { checksumOf } from '../fit/checksum';

test.each([0, 1, 2, 3])('the checksum has CRC-16/ARC’s check value, %d bytes into a buffer', (offset) => {
    const bytes = new TextEncoder().encode(`${' '.repeat(offset)}123456789`).subarray(offset);
    expect(checksumOf(bytes)).toBe(0xbb3d);
    expect(checksumOf(bytes.subarray(9))).toBe(0);
});

test('folding gives what one bit at a time does, at any length', () => {
    const bytes = Uint8Array.from({ length: 300 }, (_, index) => (index * index * 37 + 11) >> 2);
    let crc = 0;
    for (const [index, byte] of bytes.entries()) {
        crc ^= byte;
        for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
        expect(checksumOf(bytes.subarray(0, index + 1))).toBe(crc);
    }
});
