/** Lines as a coach writes them. Sessions, plans and next steps all take their words from here. */
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { Line, Part, SessionKind, Step } from '../../models/session';
import { MEDLEY_ORDER, type Stroke } from '../../models/swim';
import { formatClock, formatNumber } from '../../utils/format';
import { inWords, listed } from '../../utils/words';
import { lineDistance } from './lines';

export const PART_NAMES: Record<Part, string> = {
    'warm-up': 'Warm-up',
    main: 'Main set',
    other: 'Then',
    'cool-down': 'Cool-down',
};

export const KIND_NAMES: Record<SessionKind, string> = {
    endurance: 'Endurance',
    threshold: 'Threshold',
    sprint: 'Sprint',
    technique: 'Technique',
    recovery: 'Recovery',
    test: 'Test',
};

/** A set's name is cut to its largest line above this many characters. */
const LONGEST_NAME = { full: 44, short: 30 };

/** Swimming with no pattern is spelled out up to this many steps. */
const MOST_LISTED_STEPS = 3;

export const spaced = (...words: string[]) => words.filter(Boolean).join(' ');

function writeStrokes(strokes: readonly Stroke[]): string {
    if (strokes.join() === MEDLEY_ORDER.join()) return 'in IM order';
    if (MEDLEY_ORDER.every((stroke) => strokes.includes(stroke))) return 'in all strokes';
    return strokes.length > 3 ? 'mixed' : listed(strokes.map((stroke) => STROKE_WORDS[stroke].word));
}

/** "pull", "with fins" or "pull with paddles". */
function writeKit({ kit = [] }: Line): string {
    const worn = kit.filter((item) => item !== 'pull-buoy');
    return spaced(worn.length < kit.length ? 'pull' : '', worn.length > 0 ? `with ${listed(worn)}` : '');
}

/** "8 × 100", or "1,500" for one repeat. */
export function writeReps(reps: number, distance: number): string {
    return `${reps > 1 ? `${formatNumber(reps)} × ` : ''}${formatNumber(distance)}`;
}

function writeStep({ reps, distance, stroke, easy }: Step): string {
    return spaced(writeReps(reps, distance), easy ? 'easy' : stroke ? STROKE_WORDS[stroke].word : '');
}

/** "100 to 400" where the ends tell the rest, all the rungs where they step or double, and null where they follow no rule. */
function writeRungs(rungs: readonly Step[]): string | null {
    const distances = rungs.map((rung) => rung.distance);
    const [a = 0, b = 0] = distances;
    const follows = (distanceAt: (index: number) => number) =>
        distances.every((distance, index) => Math.abs(distance - distanceAt(index)) < 1);
    const isEven = follows((index) => a + (b - a) * index);
    if (distances.length < 3 || !(isEven || follows((index) => a * (b / a) ** index))) return null;

    const written = distances.map((distance) => formatNumber(distance));
    return isEven && Math.abs(b - a) <= Math.min(...distances) + 1
        ? `${written[0]} to ${written.at(-1)}`
        : written.join(', ');
}

/** Only single swims make a ladder by name, though a pyramid's top may be swum twice. */
function writeLadder(line: Line, rungs: readonly Step[]): string | null {
    const way = line.shape === 'pyramid' ? rungs.slice(0, Math.ceil(rungs.length / 2)) : rungs;
    const mostReps = (index: number) => (line.shape === 'pyramid' && index === way.length - 1 ? 2 : 1);
    const written = writeRungs(way);
    if (!written || way.some(({ reps }, index) => reps > mostReps(index))) return null;
    const [stroke, ...others] = line.strokes;
    const isNamed = stroke && others.length === 0 && stroke !== 'free' && stroke !== 'mixed';
    return spaced(written, isNamed ? STROKE_WORDS[stroke].word : '', line.shape);
}

/** The step that is written apart, as "50 easy between", where there is one. */
function stepBetween({ steps, rounds }: Line): Step | null {
    const [first, second] = steps;
    const last = steps.at(-1);
    if (!first || !second || !last) return null;
    if (rounds > 1) {
        const isWorkAndEasy = steps.length === 2 && first.reps === 1 && last.reps === 1;
        return (last.easy && isWorkAndEasy) || (last.between && (!last.easy || last.reps > 1 || rounds === 2))
            ? last
            : null;
    }
    if (second.between) return second;
    const alternates = steps.every((step, index) =>
        index % 2 === 0 ? !step.easy : step.easy && step.reps === 1 && step.distance === second.distance,
    );
    return alternates && steps.length > 3 ? second : null;
}

function writeSwims({ rounds, steps, strokes }: Line): string {
    const [first] = steps;
    if (first?.reps === 1 && steps.length === 1 && rounds > 1)
        return writeSwims({ shape: 'repeats', rounds: 1, steps: [{ ...first, reps: rounds }], strokes });
    const stroke = steps.some((step) => step.stroke) ? '' : writeStrokes(strokes);
    const written = steps.map(writeStep);
    if (rounds > 1) return spaced(`${rounds} × (${written.join(', ')})`, stroke);
    // The stroke is the work's, so it goes before an easy last swim.
    const easyEnd = steps.length > 1 && steps.at(-1)?.easy ? `, ${written.pop()}` : '';
    return spaced(written.join(', '), stroke) + easyEnd;
}

/** A line without its send-off: "8 × 200 free", "3 × (100, 200, 300) free" or "100 to 400 pyramid". */
export function nameLine(line: Line): string {
    const { shape, rounds, steps, fast } = line;
    if (shape === 'test') return '400 and 200 test';
    if (shape === 'mixed' && steps.length > MOST_LISTED_STEPS) {
        const stroke = line.strokes.length === 1 ? writeStrokes(line.strokes) : 'mixed';
        const laps = formatNumber(sumBy(steps, (step) => step.reps));
        return `${formatNumber(lineDistance(line))} ${stroke}, in ${laps} laps`;
    }

    const between = stepBetween(line);
    const written = !between
        ? steps
        : rounds > 1
          ? steps.slice(0, -1)
          : steps.filter((_, index) => index % 2 === 0);
    const ladder = shape === 'ladder' || shape === 'pyramid' ? writeLadder(line, written) : null;
    const isPull = line.kit?.includes('pull-buoy') && line.strokes.join() === 'free';
    const strokes = isPull ? [] : line.strokes;
    const swims = spaced(ladder ?? writeSwims({ ...line, steps: written, strokes }), writeKit(line));
    if (between) return `${swims}, ${writeStep(between)} between`;
    return fast === undefined ? swims : `${swims}, ${inWords(fast)} fast`;
}

/** The whole line: "8 × 200 free on 3:30". */
export function writeLine(line: Line): string {
    if (line.sendOffSec === undefined) return nameLine(line);
    return `${nameLine(line)}${line.fast ? ',' : ''} on ${formatClock(line.sendOffSec)}`;
}

function nameWithin(lines: readonly Line[], longest: number): string {
    const whole = lines.map(nameLine).join(' + ');
    const largest = maxBy(lines, (line) => (line.shape === 'mixed' ? 0 : lineDistance(line)));
    if (!largest || lines.length === 1 || whole.length <= longest) return whole;
    return `${nameLine(largest)} + ${formatNumber(sumBy(lines, lineDistance) - lineDistance(largest))} more`;
}

/** A set of one or more lines, for a title or a sentence: "3 × 400 free + 6 × 50 fly". */
export function nameSet(lines: readonly Line[]): string {
    return nameWithin(lines, LONGEST_NAME.full);
}

const goesUnsaid = (stroke: Stroke) => stroke === 'free' || stroke === 'mixed';

function withoutStrokes(line: Line): Line {
    return { ...line, strokes: [], steps: line.steps.map((step) => ({ ...step, stroke: undefined })) };
}

/** The same where room is short. Freestyle goes without saying, and a long name drops a list of strokes. */
export function shortNameOfSet(lines: readonly Line[]): string {
    const bare = lines.map((line) => {
        const isWholeSwim = line.shape === 'mixed' || (line.shape === 'single' && lines.length === 1);
        const isPlain = line.strokes.includes('free') && line.strokes.every(goesUnsaid);
        return !isWholeSwim &&
            (isPlain || (line.strokes.length > 1 && nameLine(line).length > LONGEST_NAME.short))
            ? withoutStrokes(line)
            : line;
    });
    return nameWithin(bare, LONGEST_NAME.short);
}
