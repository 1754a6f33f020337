/** The one reader of sheets, whether a row is a lap or a whole swim. It goes only by what the columns are matched to. */
import { uniq, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { estimateTimes } from '../../../analysis/corrections/estimates';
import { Refusal } from '../../../models/errors';
import {
    BadRows,
    type FileReading,
    type ImportedSwim,
    MatchNeeded,
    type ReadOptions,
    type SkippedRow,
    type StrokesPer,
} from '../../../models/fileReading';
import { MAX_NOTE_LENGTH } from '../../../models/limits';
import type { Lap, StrokeCounting } from '../../../models/swim';
import { lapProblem, strokesPerLengthProblem } from '../../../models/validation';
import { inSteps, partOf } from '../../../utils/checkpoints';
import { formatNumber } from '../../../utils/format';
import type { NonEmpty } from '../../../utils/lists';
import { BadRow, skipped, type Table } from '../csv/table';
import { draftSwim } from '../draftSwim';
import { groupLaps } from './groupLaps';
import type { Layout } from './knownLayouts';
import { MatchedCells } from './matchedCells';
import { lapsOfRows, type RowLap, timesWholeSets } from './sheetLaps';
import { likelyPool, poolOfSwim, type SheetPool } from './sheetPools';
import { type Entry, sortRows } from './sortRows';
import { guessStrokesPer } from './strokesPer';

interface SheetSwim extends SheetPool {
    entries: NonEmpty<Entry>;
    laps: RowLap[];
}

interface Counting {
    strokesPer: StrokesPer | undefined;
    strokeCounting: StrokeCounting;
}

/** About what 20 MB holds, at a row a lap. */
const MOST_LAPS = 1_000_000;

function checkLapNumbers(entries: readonly Entry[], cells: MatchedCells): void {
    const numbered = entries.filter(({ swum, lapNumber }) => swum && lapNumber !== null);
    const repeated = numbered.find(({ lapNumber }, index) => lapNumber === numbered[index - 1]?.lapNumber);
    if (repeated) throw cells.refusal(repeated.row, 'lap', 'This swim already has that lap.');
}

function withTotalStrokes(
    { row, lap }: RowLap,
    { strokesPer }: Counting,
    cells: MatchedCells,
    isStrict: boolean,
): Lap {
    if (lap.strokeCount === null) return lap;
    const isPerLength = strokesPer === 'length';
    const problem = strokesPerLengthProblem(lap.strokeCount / (isPerLength ? 1 : lap.lengthCount));
    if (problem && isStrict) throw cells.refusal(row, 'strokes', problem);
    if (problem) return { ...lap, strokeCount: null };
    return isPerLength
        ? { ...lap, strokeCount: lap.strokeCount * lap.lengthCount, countedPerLength: true }
        : lap;
}

function finish(
    swim: SheetSwim,
    counting: Counting,
    cells: MatchedCells,
    layout: Layout,
    options: ReadOptions,
): ImportedSwim {
    const { entries, pool } = swim;
    const rows = entries.flatMap(({ swum }) => swum ?? []);
    const durationSec = rows.reduce((longest, row) => Math.max(longest, row.durationSec ?? 0), 0);
    const counted = swim.laps.map((lap) => withTotalStrokes(lap, counting, cells, layout.isStrict));
    const laps = estimateTimes(counted, pool, durationSec || null);
    for (const [index, lap] of laps.entries()) {
        const problem = lapProblem(lap);
        if (problem) throw new BadRow((swim.laps[index] ?? entries[0]).row, problem);
    }

    const said = rows.map(({ ofSwim }) => ofSwim);
    const note = uniq(said.flatMap((each) => each.note ?? []))
        .join('\n')
        .slice(0, MAX_NOTE_LENGTH);
    const effort = said.find((each) => each.effort)?.effort;
    return draftSwim({
        ...entries[0].start,
        source: 'csv',
        device: layout.device ?? null,
        placeInFile: entries.reduce((first, { row }) => Math.min(first, row.number), Infinity),
        pool,
        poolAssumed: swim.lacks === 'length' && !options.answers?.pool,
        laps,
        durationSec,
        totalsOnly:
            laps.length === 1 && (cells.match.rowIs === 'swim' || said.some((each) => each.totalsOnly)),
        strokeCounting: said.find((each) => each.strokeCounting)?.strokeCounting ?? counting.strokeCounting,
        ...(note && { note }),
        ...(effort && { effort }),
    });
}

function refusalOf(skippedRows: readonly SkippedRow[], hasSwims: boolean): Refusal {
    const unreadable = skippedRows.filter(({ kind }) => kind === 'unreadable');
    const [first = skippedRows[0]] = unreadable;
    if (!first) return new Refusal('This CSV has a header, but no laps under it.');
    if (first.kind === 'other-sport')
        return new MatchNeeded('None of this file’s activities is called a pool swim.');
    return new BadRows(`Row ${first.row}: ${first.reason}`, unreadable, hasSwims);
}

export async function readSheet(
    { header, rows }: Table,
    layout: Layout,
    options: ReadOptions,
): Promise<FileReading> {
    const { answers = {}, checkpoint } = options;
    const match = answers.match ?? layout.match;
    const cells = new MatchedCells(header, match);
    const sorting = { ...options, checkpoint: partOf(checkpoint, 0, 0.7) };
    const { entries, skippedRows, questions } = await sortRows(rows, cells, layout, sorting);

    /** What is wrong with a swim as a whole leaves out all its rows. */
    function orSkipped<T>(own: readonly Entry[], make: () => T): T[] {
        try {
            return [make()];
        } catch (error) {
            if (!(error instanceof BadRow)) throw error;
            const withIt = `It is in the same swim as row ${error.row.number}.`;
            for (const { row } of own) {
                skippedRows.push(
                    row === error.row
                        ? skipped(row, 'unreadable', error.reason)
                        : skipped(row, 'spoiled', withIt),
                );
            }
            return [];
        }
    }

    if (sumBy(entries, ({ swum }) => swum?.reps ?? 0) > MOST_LAPS) {
        throw new Refusal(
            `With its repeats this file has over ${formatNumber(MOST_LAPS)} laps, which is more than Lanenote reads.`,
        );
    }
    const areTotals = match.rowIs === 'swim';
    const rules = {
        areTotals,
        timesWholeSets: timesWholeSets(entries),
        restsUntilSendOff: !cells.has('rest'),
    };
    const likely = likelyPool(entries, options.pool);
    const groups = areTotals ? entries.map((entry) => [entry]) : groupLaps(entries);
    const found = groups.flatMap((group): SheetSwim[] => {
        const firstLap = group.findIndex(({ swum }) => swum);
        for (const { row } of group.splice(0, firstLap < 0 ? group.length : firstLap)) {
            skippedRows.push(skipped(row, 'no-distance', 'It is a rest with no lap before it.'));
        }
        const [first, ...others] = group;
        if (!first) return [];
        return orSkipped(group, () => {
            if (layout.isStrict) checkLapNumbers(group, cells);
            const pool = poolOfSwim(group, cells, likely, options);
            return { ...pool, entries: [first, ...others], laps: lapsOfRows(group, pool, rules) };
        });
    });

    const guessed = cells.has('strokes') ? guessStrokesPer(found) : undefined;
    const statedPer = (['lap', 'length'] as const).find((per) => per === cells.units.strokes);
    const counting = {
        strokesPer: statedPer ?? answers.strokesPer ?? guessed,
        strokeCounting: layout.strokeCounting ?? answers.strokeCounting ?? 'both-arms',
    };
    const finished = await inSteps(found, partOf(checkpoint, 0.8, 1), (swim) =>
        orSkipped(swim.entries, () => finish(swim, counting, cells, layout, options)),
    );
    const swims = finished.flat();

    skippedRows.sort((a, b) => a.row - b.row);
    const isStopped =
        layout.isStrict && !answers.skipsBadRows && skippedRows.some(({ kind }) => kind === 'unreadable');
    if (isStopped || swims.length === 0) throw refusalOf(skippedRows, swims.length > 0);

    const poolsLacking = (what: SheetPool['lacks']) =>
        found.filter(({ lacks }) => lacks === what).map(({ pool }) => pool);
    const isCountingOpen = guessed && !layout.strokeCounting && !cells.has('strokeCounting');
    const isSelfEvident =
        layout.isStrict &&
        header.cells.every((heading, column) => !heading || match.columns[column]) &&
        !cells.has('sport');
    const open = {
        match: isSelfEvident ? answers.match : match,
        dates: questions,
        pool: poolsLacking('length')[0],
        unitless: uniqBy(poolsLacking('unit'), ({ length }) => length),
        strokesPer: guessed && !statedPer ? counting.strokesPer : undefined,
        strokeCounting: isCountingOpen ? counting.strokeCounting : undefined,
    };
    return { swims, skippedRows, open };
}
