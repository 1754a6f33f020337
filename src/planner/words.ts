/** A plan in words. Its lines are written by the notation that sessions use. */
import { repeatsLine } from '../analysis/session/lines';
import { nameLine, nameSet, writeReps } from '../analysis/session/notation';
import { DRILLS } from '../data/drills';
import { PLAN_GOAL_NAMES } from '../data/labels';
import type { Drill } from '../models/focusSet';
import type { Plan, PlanBlock, PlanSet, SavedPlan, Timed, TimedBlock, TimedSet } from '../models/plan';
import { isTechniqueWork } from '../models/swim';
import type { Zone } from '../models/zone';
import { formatClock, formatDistance, formatMinutes, formatNumber } from '../utils/format';
import { linesOfBlock, mainBlockOf, totalDistance } from './blocks';
import { doneBlocks } from './poolside';
import { durationOf } from './targets';

const BY_FEEL: Record<Zone, string> = { 1: 'easy', 2: 'steady', 3: 'strong', 4: 'hard', 5: 'flat out' };

/** "50 6-1-6" would read as one number. */
const drillWords = (drill: Drill) => DRILLS[drill].name.replace(/^(?=\d)/, 'drill ');

/** "Endurance, 2,000 m". */
export function planTitle({ goal, blocks, pool }: Plan): string {
    return `${PLAN_GOAL_NAMES[goal]}, ${formatDistance(totalDistance(blocks), pool.unit)}`;
}

/** "6 × 200 free on 3:10". */
export function mainSetTitle(plan: Timed<Plan>): string {
    const block = mainBlockOf(plan);
    return [blockTitle(block), blockGist(block)].filter(Boolean).join(' ');
}

/** "38 min swimming · 47 min with rests". */
export function durationWords({ blocks }: Timed<Plan>): string {
    const { swimmingSec, totalSec } = durationOf(blocks);
    return `${formatMinutes(swimmingSec)} swimming · ${formatMinutes(totalSec)} with rests`;
}

/** One set among its block's others: "2 × 100", "50 back" or "50 catch-up". */
export function setTitle(set: PlanSet, block: PlanBlock): string {
    const { reps, distance, stroke, drill } = set;
    if (drill) return `${writeReps(reps, distance)} ${drillWords(drill)}`;
    const isOneStroke = block.sets.every((other) => other.stroke === stroke);
    return isOneStroke ? writeReps(reps, distance) : nameLine(repeatsLine(reps, distance, stroke));
}

/** "3 × (300, 200, 100) free", "4 × 50 build" or "6 × 50 catch-up". */
export function blockTitle(block: PlanBlock): string {
    const only = block.sets.length === 1 ? block.sets[0] : undefined;
    const lines = linesOfBlock(block);
    const kind = only?.drill ? drillWords(only.drill) : only?.style === 'build' && only.style;
    if (kind) return `${nameSet(lines.map((line) => ({ ...line, strokes: [] })))} ${kind}`;
    return only?.style === 'descend' ? `${nameSet(lines)}, descend` : nameSet(lines);
}

/** A set of one drill is explained by that drill's cue. */
export function blockNote({ note, sets }: PlanBlock): string {
    const drill = sets.length === 1 && sets[0]?.drill;
    return drill ? DRILLS[drill].cue : note;
}

/** "1:42", "1:50 → 1:42" or, for a set that is swum by feel, "flat out". Kick and drill have none. */
export function aimWords(set: TimedSet): string | null {
    const { targetSec, firstSec, zone, stroke, style } = set;
    if (targetSec !== null)
        return [firstSec, targetSec].flatMap((sec) => (sec === null ? [] : formatClock(sec))).join(' → ');
    if (isTechniqueWork(stroke)) return null;
    return style === 'build' ? 'build' : BY_FEEL[zone];
}

/** The one thing to know of a block beside its title: "on 1:40" or "easy". */
export function blockGist({ sets }: TimedBlock): string | null {
    const sendOffSec = sets.length === 1 && sets[0]?.sendOffSec;
    return sets.every(({ easy }) => easy) ? BY_FEEL[1] : sendOffSec ? `on ${formatClock(sendOffSec)}` : null;
}

/** "400 / 2,400". */
export function progressWords(plan: SavedPlan): string {
    return [doneBlocks(plan), plan.blocks].map((blocks) => formatNumber(totalDistance(blocks))).join(' / ');
}
