/** Lines of text in a gzip file, written and read a piece at a time so that the whole text is never held. */
import { Gunzip, Gzip } from 'fflate';
import type { Checkpoint } from '../../models/checkpoint';
import { Crc32, joinBytes } from '../../utils/bytes';

/** Unpacks to a few dozen swims, and to 16 MB at the very most. */
const PIECE_BYTES = 16 * 1024;

/** The longest swim that can be stored takes about 2 million characters. */
const LONGEST_LINE = 32_000_000;

/** A gzip file ends with its content's checksum and size. */
const TRAILER_BYTES = 8;

export class LinePacker {
    private readonly pieces: Uint8Array[] = [];
    private readonly gzip = new Gzip({ level: 3, mtime: 0 }, (piece) => this.pieces.push(piece));

    add(lines: readonly string[]): void {
        this.gzip.push(new TextEncoder().encode(lines.map((line) => `${line}\n`).join('')));
    }

    finish(): Uint8Array<ArrayBuffer> {
        this.gzip.push(new Uint8Array(), true);
        return joinBytes(this.pieces);
    }
}

/** Rejects if the file is cut off or altered, which may only show after its last line. */
export async function unpackLines(
    bytes: Uint8Array,
    onLine: (line: string) => void,
    checkpoint?: Checkpoint,
): Promise<void> {
    const checksum = new Crc32();
    const decoder = new TextDecoder();
    let unfinished = '';
    const gunzip = new Gunzip((piece) => {
        checksum.add(piece);
        const lines = (unfinished + decoder.decode(piece, { stream: true })).split('\n');
        unfinished = lines.pop() ?? '';
        if (unfinished.length > LONGEST_LINE) throw new Error('A line is too long.');
        for (const line of lines) onLine(line);
    });

    const end = bytes.length - TRAILER_BYTES;
    for (let from = 0; from < end; from += PIECE_BYTES) {
        gunzip.push(bytes.subarray(from, Math.min(from + PIECE_BYTES, end)));
        await checkpoint?.(from / end);
    }
    const trailer = new DataView(bytes.buffer, bytes.byteOffset + end);
    if (trailer.getUint32(0, true) !== checksum.finish()) throw new Error('The checksum is wrong.');
    if (unfinished) onLine(unfinished);
}
