/** The backup file: gzipped lines of JSON. A header comes first, then the belongings, then a swim a line. */
import * as z from 'zod/mini';
import type { Checkpoint } from '../../models/checkpoint';
import { Cancelled, Refusal } from '../../models/errors';
import { startSchema, type Workout } from '../../models/swim';
import { workoutSchema } from '../../models/swimSchema';
import { countSwims, forEachPage } from '../database/backups';
import type { Sql } from '../database/sql';
import { type Flags, flagsOf } from '../flags';
import { type Belongings, belongingsSchema, loadBelongings } from './belongings';
import { BACKUP_FORMAT, isBackup } from './isBackup';
import { LinePacker, unpackLines } from './packedLines';

/** Raise this whenever a line gains or changes a field, and convert older lines as they are read. */
export const BACKUP_VERSION = 1;

export const NOT_A_BACKUP = 'This isn’t a Lanenote backup, or its start is damaged. Nothing was changed.';
const DAMAGED = 'This backup is damaged or cut short. Nothing was changed. Try another copy of it.';
const NEWER =
    'This backup was made by a newer version of Lanenote. Update the app to restore it. Nothing was changed.';

const versionSchema = z.object({ version: z.int().check(z.positive()) });
const headerSchema = z.object({ madeAt: startSchema.shape.startAt, swims: z.int() });
const secondLineSchema = z.extend(belongingsSchema, { choices: z.record(z.string(), z.unknown()) });

export interface Backup {
    madeAt: number;
    belongings: Belongings;
    choices: Flags;
    workouts: Workout[];
}

export async function writeBackup(
    sql: Sql,
    { madeAt, choices }: Pick<Backup, 'madeAt' | 'choices'>,
    checkpoint?: Checkpoint,
): Promise<Uint8Array<ArrayBuffer>> {
    const packer = new LinePacker();
    const add = (values: readonly object[]) => packer.add(values.map((value) => JSON.stringify(value)));
    add([
        { format: BACKUP_FORMAT, version: BACKUP_VERSION, madeAt, swims: (await countSwims(sql)).total },
        { ...(await loadBelongings(sql)), choices },
    ]);
    await forEachPage(sql, add, checkpoint);
    return packer.finish();
}

async function parseBackup(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<Backup> {
    const opening: unknown[] = [];
    const workouts: Workout[] = [];
    const takeLine = (line: string) => {
        const value: unknown = JSON.parse(line);
        if (opening.length === 0 && versionSchema.parse(value).version > BACKUP_VERSION)
            throw new Refusal(NEWER);
        if (opening.length < 2) opening.push(value);
        else workouts.push(workoutSchema.parse(value));
    };
    await unpackLines(bytes, takeLine, checkpoint);

    const { madeAt, swims } = headerSchema.parse(opening[0]);
    const { choices, ...belongings } = secondLineSchema.parse(opening[1]);
    if (workouts.length !== swims || new Set(workouts.map(({ id }) => id)).size !== swims)
        throw new Error('The swims are not as many as the header says, or one is there twice.');
    return { madeAt, belongings, choices: flagsOf(choices), workouts };
}

/** Gives all of a backup, checked, or refuses it. */
export async function readBackup(bytes: Uint8Array, checkpoint?: Checkpoint): Promise<Backup> {
    if (!isBackup(bytes)) throw new Refusal(NOT_A_BACKUP);
    return parseBackup(bytes, checkpoint).catch((cause: unknown) => {
        throw cause instanceof Refusal || cause instanceof Cancelled
            ? cause
            : new Refusal(DAMAGED, { cause });
    });
}
