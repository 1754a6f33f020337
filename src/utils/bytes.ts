/** Bytes that arrive in pieces. */
import { ZipPassThrough } from 'fflate';

export function joinBytes(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
    let filled = 0;
    for (const piece of pieces) {
        bytes.set(piece, filled);
        filled += piece.length;
    }
    return bytes;
}

/** The CRC-32 of ZIP and gzip. fflate checks none when it unpacks, and works one out only for an entry that it writes. */
export class Crc32 {
    private readonly entry = Object.assign(new ZipPassThrough(''), { ondata: () => undefined });

    add(piece: Uint8Array): this {
        this.entry.push(piece);
        return this;
    }

    finish(): number {
        this.entry.push(new Uint8Array(), true);
        return this.entry.crc >>> 0;
    }
}
