/**
 * Finds the swims that a change to the log reaches. It walks forward from the change with two timelines, the log
 * as it was and as it is, and stops when they agree again. Say that a swim of 1 March is deleted, which held the
 * 100 fly record and whose main set was 8 × 200:
 *
 * - Until 30 May it was among the recent swims, so every swim up to then is analysed again.
 * - From there only the fly record differs. Swims are passed over, unless they now set it or have a doubt.
 * - On 9 July a swim beat the old record. The timelines now agree, and the walk ends.
 * - The next 8 × 200, two years on, had been compared with the deleted one. It gets a walk of its own.
 */
import { isEqual } from 'es-toolkit/predicate';
import {
    differingMainSets,
    hasSameRecent,
    haveConverged,
    isAffected,
} from '../../analysis/history/differences';
import { type History, Timeline } from '../../analysis/history/history';
import type { Checkpoint } from '../../models/checkpoint';
import type { DoubtSummary, Summary } from '../../models/summary';
import type { Workout } from '../../models/swim';
import type { Sql } from './sql';
import { StoredSwims, WORKOUTS_AT_A_TIME } from './storedSwims';
import { loadHistory, nextTimesOf, type SwimPlace } from './summaries';

export interface LogChange {
    added?: readonly Workout[];
    removed?: readonly Summary[];
    /** Stored swims to analyse again, whatever their history. */
    stale?: readonly SwimPlace[];
}

/** Whether a swim's laps are still to be stored, and the summary that it had. */
export interface Standing<S> {
    isNew: boolean;
    before?: S;
}

/** A summary that comes out as it was must stay the same object, so that the change goes no further. */
export function keptIfEqual<S>(before: S | undefined, summary: S): S {
    return before && isEqual(before, summary) ? before : summary;
}

/** What is done with each swim that is new or reached. */
export interface Analyzer<S extends DoubtSummary> {
    /** A stored summary, as this analyzer would have given it. */
    recall(stored: Summary): S;
    analyze(workout: Workout, history: History<S>, standing: Standing<S>): Promise<S>;
    /** The next walk reads its history from what is stored. */
    endWalk?(): Promise<void>;
}

type Step = { startAt: number } & ({ added: Workout } | { removed: Summary } | { staleId: string });

const staleStep = ({ startAt, workoutId }: SwimPlace): Step => ({ startAt, staleId: workoutId });
const latestFirst = (a: Step, b: Step) => b.startAt - a.startAt;

export async function followChanges<S extends DoubtSummary>(
    sql: Sql,
    { added = [], removed = [], stale = [] }: LogChange,
    analyzer: Analyzer<S>,
    { checkpoint, until = Infinity }: { checkpoint?: Checkpoint; until?: number } = {},
): Promise<void> {
    const steps: Step[] = [
        ...added.map((workout) => ({ startAt: workout.startAt, added: workout })),
        ...removed.map((summary) => ({ startAt: summary.startAt, removed: summary })),
        ...stale.map(staleStep),
    ].sort(latestFirst);
    const asRemoved = new Map(removed.map((summary) => [summary.workoutId, analyzer.recall(summary)]));
    const changedIds = new Set([...added.map(({ id }) => id), ...asRemoved.keys()]);
    const staleIds = new Set<string>();
    const leastWork = added.length + stale.length;
    let analyzed = 0;

    function analyze(workout: Workout, history: History<S>, before: S | undefined, isNew: boolean) {
        analyzed++;
        return analyzer.analyze(workout, history, { isNew, before });
    }

    async function walkFrom(instant: number) {
        const { recent, bests } = await loadHistory(sql, instant);
        const history = { recent: recent.map(analyzer.recall), bests };
        const [asItWas, asItIs] = [new Timeline(history), new Timeline(history)];
        const log = new StoredSwims(sql, instant, changedIds);

        async function take(step: Step) {
            if ('staleId' in step) return void staleIds.add(step.staleId);
            if ('removed' in step) return asItWas.add(asRemoved.get(step.removed.workoutId) as S);
            const workout = step.added;
            asItIs.add(await analyze(workout, asItIs.moveTo(step.startAt), asRemoved.get(workout.id), true));
        }

        let busyAt = instant;
        for (let stored = await log.next(); stored || steps.length > 0;) {
            // How far a change will reach isn't known beforehand, so the share only ever nears the whole.
            await checkpoint?.(analyzed / (Math.max(analyzed, leastWork) + WORKOUTS_AT_A_TIME));
            if (!stored || (steps.at(-1)?.startAt ?? Infinity) <= stored.startAt) {
                const step = steps.pop() as Step;
                await take(step);
                busyAt = step.startAt;
                continue;
            }
            const { startAt, workoutId } = stored;
            if (startAt > until) return;

            const [was, is] = [asItWas.moveTo(startAt), asItIs.moveTo(startAt)];
            if (startAt > busyAt && haveConverged(was, is)) {
                const compared = await nextTimesOf(sql, differingMainSets(was, is), startAt);
                steps.push(...compared.map(staleStep));
                return void steps.sort(latestFirst);
            }
            const summary = analyzer.recall(stored);
            if (staleIds.has(workoutId) || isAffected(summary, was, is)) {
                const workout = await log.workoutOf(stored, staleIds.size > 1 || !hasSameRecent(was, is));
                asItIs.add(await analyze(workout, is, summary, false));
                busyAt = startAt;
            } else asItIs.add(summary);
            asItWas.add(summary);
            stored = await log.next();
        }
    }

    for (let step = steps.at(-1); step; step = steps.at(-1)) {
        await walkFrom(step.startAt);
        await analyzer.endWalk?.();
    }
}
