/** Prints what the app makes of swim files, one JSON line a file. See docs/development.md. */
import { resolve } from 'node:path';
import { analyzeAll } from '../src/analysis/analyzeSwim';
import { matchDuplicates } from '../src/analysis/duplicates/duplicates';
import { identityOf } from '../src/analysis/duplicates/identity';
import { missingFields } from '../src/models/columnMatch';
import { Refusal } from '../src/models/errors';
import { DateAnswerNeeded, MatchNeeded, type ReadOptions } from '../src/models/fileReading';
import type { Profile } from '../src/models/profile';
import { type FileOutcome, outcomeOf, readFiles } from '../src/services/import/readFiles';
import { analyzedSwim } from './analyzedSwim';
import { diskFile } from './diskFile';

const PROFILE: Profile = { pool: { length: 25, unit: 'm' }, unit: 'm', manualPaceSecPer100M: null };

/** As a swimmer would who taps Continue under a guess that is complete. */
async function withGuessTaken(outcome: FileOutcome, options: ReadOptions): Promise<FileOutcome> {
    const { name, opened, refusal } = outcome;
    const match = refusal instanceof MatchNeeded && opened?.sheet?.guess;
    return opened && match && missingFields(match).length === 0
        ? outcomeOf(name, opened, { match }, options)
        : outcome;
}

async function analyze(path: string) {
    const options = { pool: PROFILE.pool, now: Date.now() };
    const picked = await readFiles([await diskFile(path)], options);
    const outcomes = await Promise.all(picked.outcomes.map((outcome) => withGuessTaken(outcome, options)));
    const swims = outcomes.flatMap((outcome) => outcome.swims);
    const refusals = outcomes.flatMap(({ name, refusal }) => (refusal ? { file: name, refusal } : []));
    const [stop] =
        swims.length === 0 ? refusals : refusals.filter(({ refusal }) => refusal instanceof DateAnswerNeeded);
    if (stop) throw stop.refusal;

    const duplicates = matchDuplicates(swims.map(identityOf), []);
    const log = swims.map((swim, index) => ({
        ...swim,
        id: String(index).padStart(8, '0'),
        startAt: swim.startAt ?? options.now,
        isDated: swim.startAt !== null,
        duplicate: Boolean(duplicates[index]),
    }));
    // A copy would be skipped, so it is no part of the other swims' history.
    const logs = [
        log.filter(({ duplicate }) => !duplicate),
        ...log.filter(({ duplicate }) => duplicate).map((copy) => [copy]),
    ];
    return {
        swims: logs
            .flatMap((each) => analyzeAll(each, PROFILE))
            .sort((a, b) => a.swim.startAt - b.swim.startAt)
            .map(({ swim, analysis }) => ({
                ...analyzedSwim(swim, analysis, PROFILE.unit),
                duplicate: swim.duplicate,
            })),
        skippedRows: outcomes.flatMap(({ name, skippedRows }) =>
            skippedRows.map(({ row, reason }) => ({
                row,
                reason,
                ...(outcomes.length > 1 && { file: name }),
            })),
        ),
        ...(refusals.length > 0 && {
            refusedFiles: refusals.map(({ file, refusal }) => ({ file, error: refusal.message })),
        }),
    };
}

async function main(paths: string[]) {
    if (paths.length === 0) {
        console.error('Usage: npm run --silent analyze -- FILE...');
        process.exitCode = 2;
    }
    for (const path of paths) {
        try {
            console.log(JSON.stringify(await analyze(resolve(process.env.INIT_CWD ?? '', path))));
        } catch (error) {
            const isUnreadable = error instanceof Error && 'syscall' in error;
            if (!(error instanceof Refusal || isUnreadable)) throw error;
            console.log(JSON.stringify({ error: error.message }));
            process.exitCode = 1;
        }
    }
}

void main(process.argv.slice(2));
