/** Prints what the app makes of swim files, one JSON line a file. See docs/development.md. */
import { resolve } from 'node:path';
import { fixDoubts } from '../src/analysis/doubts/fixes';
import { analyzeAll } from '../src/analysis/analyzeSwim';
import { distanceOf, lengthCountOf, movingSecOf } from '../src/analysis/metrics/totals';
import { Refusal } from '../src/models/errors';
import type { Profile } from '../src/models/profile';
import { readSwimFile } from '../src/services/import/readSwimFile';
import { sumBy, roundFloatError } from '../src/utils/maths';
import { fromMetricPace } from '../src/utils/units';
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
    return analyzeAll(log, PROFILE).map(
        ({ swim, analysis: { doubts, reference, score, insights, briefing } }) => ({
            startAt: swim.isDated ? new Date(swim.startAt).toISOString() : null,
            poolLength: swim.pool.length,
            unit: swim.pool.unit,
            distance: distanceOf(swim),
            lengths: lengthCountOf(swim.laps),
            laps: swim.laps.length,
            strokes: roundFloatError(sumBy(swim.laps, (lap) => lap.strokeCount ?? 0)) || null,
            movingSec: roundFloatError(movingSecOf(swim.laps)),
            distanceIfFixed: distanceOf({ pool: swim.pool, laps: fixDoubts(swim.laps, doubts) }),
            referencePace: reference && roundFloatError(fromMetricPace(reference.secPer100M, swim.pool.unit)),
            score: score.total,
            insights: insights.map((insight) => insight.kind),
            headline: briefing.headline,
            briefing: briefing.paragraph,
            nextStep: briefing.nextStep,
        }),
    );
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
