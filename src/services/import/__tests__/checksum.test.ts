import { checksumOf } from '../fit/checksum';

test.each([0, 1, 2, 3])('the checksum has CRC-16/ARC’s check value, %d bytes into a buffer', (offset) => {
    const bytes = new TextEncoder().encode(`${' '.repeat(offset)}123456789`).subarray(offset);
    expect(checksumOf(bytes)).toBe(0xbb3d);
    expect(checksumOf(bytes.subarray(9))).toBe(0);
});
