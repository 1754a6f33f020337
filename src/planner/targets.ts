/** A plan's times and send-offs. They are worked out whenever it is shown, so they follow the reference pace. */
import { sumBy } from 'es-toolkit/math';
import { onTheClock } from '../analysis/briefing/setsToSwim';
import { quickestAllowedSec } from '../analysis/history/bestLaps';
import { ZONE_TARGETS } from '../analysis/history/targetTimes';
import { pacePer100 } from '../analysis/metrics/totals';
import { zoneOf } from '../analysis/metrics/zones';
import type { Plan, PlanBlock, PlanSet, Timed, TimedBlock, TimedSet } from '../models/plan';
import { isTechniqueWork } from '../models/swim';
import type { Zone } from '../models/zone';
import { toMetres } from '../utils/units';
import { isEasyBetween, repeatCount } from './blocks';
import { paceIn, type Swimmer } from './swimmer';

/** To drink, and to read the next line. */
export const BETWEEN_BLOCKS_SEC = 30;

/** A sprint that the swimmer's best lap slows by more than this would be no sprint. */
const SPRINT_SLACK = 1.05;

interface Aim {
    sec: number;
    zone: Zone;
}

/** Pace over the reference pace. A sprint is quicker the shorter it is: 0.92 for a 100, 0.85 for a 50, 0.78 for a 25. */
function paceRatio(zone: Zone, metres: number): number {
    return ZONE_TARGETS[zone] + (zone === 5 ? 0.1 * Math.log(Math.min(1, Math.max(0.2, metres / 100))) : 0);
}

/**
 * The whole second to aim for, and its zone. Null means swimming by feel: either no whole second is in the zone,
 * or the swimmer has yet to swim a lap that quick, and isn't asked to beat their best.
 */
function aimFor(zone: Zone, metres: number, referenceSec: number, floorSec: number): Aim | null {
    const idealSec = referenceSec * paceRatio(zone, metres);
    if (zone === 5 && floorSec > Math.ceil(idealSec * SPRINT_SLACK)) return null;
    const sec = [Math.round(idealSec), Math.ceil(idealSec), Math.floor(idealSec)]
        .map((whole) => Math.max(whole, floorSec))
        .find((whole) => zoneOf(whole, referenceSec) === zone);
    if (sec) return { sec, zone };
    // Endurance work that can't be asked for at threshold is swum steady.
    return zone === 3 ? aimFor(2, metres, referenceSec, floorSec) : null;
}

/** A briefing's set keeps its time. The zone of that time moves with the reference pace. */
function ownAimOf({ targetSec: sec, zone }: PlanSet, metres: number, { reference }: Swimmer): Aim | null {
    if (sec === null) return null;
    return {
        sec,
        zone:
            reference && !reference.provisional
                ? zoneOf(pacePer100(sec, metres), reference.secPer100M)
                : zone,
    };
}

function timeSet(set: PlanSet, block: PlanBlock, plan: Plan, swimmer: Swimmer): TimedSet {
    const { style, stroke, distance } = set;
    const { unit } = plan.pool;
    const metres = toMetres(distance, unit);
    // In medley order, the send-off has to suit the slowest stroke.
    const pace = paceIn(style === 'medley-order' ? 'breast' : stroke, swimmer, plan);
    const referenceSec = (pace.secPer100M * metres) / 100;
    const idealSec = referenceSec * (isTechniqueWork(stroke) ? 1 : paceRatio(set.zone, metres));
    const floorSec =
        quickestAllowedSec(swimmer.bestLaps, { stroke, distance, reps: repeatCount(block) }, unit) ?? 0;

    const easy =
        set.targetSec === null &&
        (block.role === 'main' ? isEasyBetween(set, block) : set.zone === 1 && !isTechniqueWork(stroke));
    const hasOnePace = !easy && !isTechniqueWork(stroke) && style !== 'build' && style !== 'medley-order';
    const aim =
        ownAimOf(set, metres, swimmer) ??
        (hasOnePace && pace.basis !== 'assumed' ? aimFor(set.zone, metres, referenceSec, floorSec) : null);
    const firstSec =
        aim && style === 'descend'
            ? Math.max(Math.round((aim.sec * ZONE_TARGETS[2]) / ZONE_TARGETS[3]), aim.sec + set.reps - 1)
            : null;

    const lastSec = aim?.sec ?? Math.max(idealSec, set.zone > 3 ? 0 : floorSec);
    const swimSec = (lastSec + (firstSec ?? lastSec)) / 2;
    const isRepeat = easy ? set.reps * block.rounds > 1 : repeatCount(block) > 1;
    const goesOnTheClock = isRepeat && (aim !== null || pace.basis !== 'assumed');
    const sendOffSec =
        set.sendOffSec ?? (goesOnTheClock ? onTheClock((firstSec ?? lastSec) + set.restSec) : null);
    return {
        ...set,
        zone: aim?.zone ?? set.zone,
        targetSec: aim?.sec ?? null,
        restSec: set.sendOffSec ? Math.max(0, Math.round(set.sendOffSec - swimSec)) : set.restSec,
        firstSec,
        swimSec,
        sendOffSec,
        easy,
        beyondBest: hasOnePace && aim === null && floorSec > idealSec,
    };
}

export function withTimes<P extends Plan>(plan: P, swimmer: Swimmer): Timed<P> {
    const blocks = plan.blocks.map((block) => ({
        ...block,
        sets: block.sets.map((set) => timeSet(set, block, plan, swimmer)),
    }));
    return { ...plan, blocks };
}

/** How long some blocks take: the swimming alone, and with the rests. */
export function durationOf(blocks: readonly TimedBlock[]): { swimmingSec: number; totalSec: number } {
    const over = (secOf: (set: TimedSet) => number) =>
        sumBy(blocks, ({ rounds, sets }) => rounds * sumBy(sets, (set) => set.reps * secOf(set)));
    const afterLastSec = blocks.at(-1)?.sets.at(-1)?.restSec ?? 0;
    return {
        swimmingSec: over((set) => set.swimSec),
        totalSec:
            over((set) => set.sendOffSec ?? set.swimSec + set.restSec) +
            (blocks.length - 1) * BETWEEN_BLOCKS_SEC -
            afterLastSec,
    };
}
