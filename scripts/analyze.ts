/** Prints what the app makes of swim files, one JSON line a file. See docs/development.md. */
import { resolve } from 'node:path';
import { analyzeAll } from '../src/analysis/analyzeSwim';
import { Refusal } from '../src/models/errors';
import type { Profile } from '../src/models/profile';
import { readSwimFile } from '../src/services/import/readSwimFile';
import { analyzedSwim } from './analyzedSwim';
import { diskFile } from './diskFile';

const PROFILE: Profile = { pool: { length: 25, unit: 'm' }, unit: 'm', manualPaceSecPer100M: null };

async function analyze(path: string) {
    const now = Date.now();
    const { swims } = await readSwimFile(await diskFile(path), { pool: PROFILE.pool, now });
    const log = swims.map((swim, index) => ({
        ...swim,
        id: String(index),
        startAt: swim.startAt ?? now,
        isDated: swim.startAt !== null,
    }));
    return analyzeAll(log, PROFILE).map(({ swim, analysis }) => analyzedSwim(swim, analysis, PROFILE.unit));
}

async function main(paths: string[]) {
    if (paths.length === 0) {
        console.error('Usage: npm run --silent analyze -- FILE...');
        process.exitCode = 2;
    }
    for (const path of paths) {
        try {
            console.log(JSON.stringify({ swims: await analyze(resolve(process.env.INIT_CWD ?? '', path)) }));
        } catch (error) {
            const isUnreadable = error instanceof Error && 'syscall' in error;
            if (!(error instanceof Refusal || isUnreadable)) throw error;
            console.log(JSON.stringify({ error: error.message }));
            process.exitCode = 1;
        }
    }
}

void main(process.argv.slice(2));
