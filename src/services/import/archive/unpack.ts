/** Opens ZIP and gzip files, and hands over each file inside as it comes out, so that few are held at once. */
import { Gunzip, Inflate } from 'fflate';
import type { Checkpoint } from '../../../models/checkpoint';
import { Refusal } from '../../../models/errors';
import { Crc32, joinBytes } from '../../../utils/bytes';
import { partOf } from '../../../utils/checkpoints';
import { isFit } from '../fit/decode';
import { packingOf } from '../otherKinds';
import { Allowance, damaged, pastLimit } from './limits';
import { zipEntries } from './zipDirectory';

type FileTaker = (name: string, bytes: Uint8Array) => Promise<void>;

/** Deflate packs at most about 1,000 to 1, so this much unpacks to 8 MB before the limits are looked at. */
const PACKED_BYTES_A_STEP = 8192;

/** A gzipped file, in a ZIP, in a ZIP. */
const DEEPEST = { zip: 2, gzip: 1 };

async function inflate(
    Stream: typeof Inflate | typeof Gunzip,
    packed: Uint8Array,
    allowance: Allowance,
    checkpoint?: Checkpoint,
): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    let size = 0;
    const stream = new Stream((chunk) => {
        size += chunk.length;
        allowance.takeBytes(chunk.length, size);
        chunks.push(chunk);
    });
    for (let at = 0; at < packed.length; at += PACKED_BYTES_A_STEP) {
        const end = at + PACKED_BYTES_A_STEP;
        try {
            stream.push(packed.subarray(at, end), end >= packed.length);
        } catch (error) {
            throw error instanceof Refusal ? error : damaged();
        }
        await checkpoint?.(at / packed.length);
    }
    return joinBytes(chunks);
}

/** A FIT file has a checksum of its own, and an archive one for each file in it. */
function checked(bytes: Uint8Array, crc: number): Uint8Array {
    if (isFit(bytes) || packingOf(bytes) || new Crc32().add(bytes).finish() === crc) return bytes;
    throw damaged();
}

function gzipCrcOf({ buffer, byteOffset, length }: Uint8Array): number {
    if (length < 8) throw damaged();
    return new DataView(buffer, byteOffset).getUint32(length - 8, true);
}

const fileNameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** Folders, and what macOS adds to a ZIP unasked. */
const isHidden = (path: string) => /^(\.|$)/.test(fileNameOf(path));

/** Refuses the whole archive as soon as it passes a limit or turns out to be damaged. */
export function unpack(
    name: string,
    bytes: Uint8Array,
    take: FileTaker,
    checkpoint?: Checkpoint,
): Promise<void> {
    const allowance = new Allowance();

    async function open(
        name: string,
        bytes: Uint8Array,
        room: typeof DEEPEST,
        checkpoint?: Checkpoint,
    ): Promise<void> {
        const packing = packingOf(bytes);
        if (!packing) return take(name, bytes);
        if (room[packing] === 0) throw pastLimit('is nested deeper than a ZIP within a ZIP');
        const inside = { ...room, [packing]: room[packing] - 1 };

        if (packing === 'gzip') {
            const content = await inflate(Gunzip, bytes, allowance, partOf(checkpoint, 0, 0.3));
            const plain = checked(content, gzipCrcOf(bytes));
            return open(name.replace(/\.gz$/i, ''), plain, inside, partOf(checkpoint, 0.3, 1));
        }
        const entries = zipEntries(bytes, allowance).filter(({ path }) => !isHidden(path));
        const packedBytes = entries.reduce((sum, { packed }) => sum + packed.length, 1);
        let done = 0;
        for (const { path, packed, isDeflated, crc } of entries) {
            const step = partOf(checkpoint, done / packedBytes, (done += packed.length) / packedBytes);
            if (!isDeflated) allowance.takeBytes(packed.length, packed.length);
            const content = isDeflated
                ? await inflate(Inflate, packed, allowance, partOf(step, 0, 0.1))
                : packed;
            await open(fileNameOf(path), checked(content, crc), inside, partOf(step, 0.1, 1));
            await step?.(1);
        }
    }
    return open(name, bytes, DEEPEST, checkpoint);
}
