/** The cache behind search, trends, records and a set's history: narrow rows, kept in the order they are read. */
import { isBroken } from '../../analysis/history/records';
import type { SwimFacts } from '../../analysis/measureSwim';
import { allLengthsOf } from '../../analysis/metrics/laps';
import { distanceOf, efficiencyOf, metresOf, movingSecOf } from '../../analysis/metrics/totals';
import { searchableText } from '../../analysis/progress/searchTerms';
import { setsOf, strokeMixOf } from '../../analysis/progress/setHistory';
import { mainSetOf, workOf, workPaceOf } from '../../analysis/session/blocks';
import { shortNameOfSet } from '../../analysis/session/notation';
import { formatPool } from '../../utils/format';

export const HISTORY_TABLES = `
CREATE TABLE trend_figures (
    local_day INTEGER NOT NULL,
    start_at INTEGER NOT NULL,
    workout_id TEXT NOT NULL UNIQUE REFERENCES analyses ON DELETE CASCADE,
    pool TEXT NOT NULL,
    stroke_counting TEXT NOT NULL,
    metres REAL NOT NULL,
    moving_sec REAL NOT NULL,
    timed_metres REAL,
    timed_sec REAL,
    score INTEGER NOT NULL,
    swolf REAL,
    reference_sec_per_100_m REAL,
    PRIMARY KEY (local_day, start_at, workout_id)
) WITHOUT ROWID;

CREATE TABLE search_entries (
    local_day INTEGER NOT NULL,
    workout_id TEXT NOT NULL UNIQUE REFERENCES analyses ON DELETE CASCADE,
    pool TEXT NOT NULL,
    kind TEXT,
    has_record INTEGER NOT NULL,
    has_doubt INTEGER NOT NULL,
    has_uncounted_lap INTEGER NOT NULL,
    terms TEXT NOT NULL,
    PRIMARY KEY (local_day, workout_id)
) WITHOUT ROWID;
CREATE INDEX search_by_pool ON search_entries (pool);
CREATE INDEX search_by_kind ON search_entries (kind) WHERE kind IS NOT NULL;
CREATE INDEX search_records ON search_entries (local_day) WHERE has_record;
CREATE INDEX search_doubts ON search_entries (local_day) WHERE has_doubt;
CREATE INDEX search_uncounted ON search_entries (pool) WHERE has_uncounted_lap;

CREATE TABLE swum_sets (
    set_key TEXT NOT NULL,
    start_at INTEGER NOT NULL,
    workout_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    block INTEGER NOT NULL,
    local_day INTEGER NOT NULL,
    part TEXT NOT NULL,
    pace REAL,
    repeats INTEGER NOT NULL,
    timed_repeats INTEGER NOT NULL,
    stroke_mix TEXT,
    PRIMARY KEY (set_key, start_at, workout_id, block),
    UNIQUE (workout_id, block)
) WITHOUT ROWID;

CREATE TABLE efforts (
    workout_id TEXT NOT NULL REFERENCES analyses ON DELETE CASCADE,
    stroke TEXT NOT NULL,
    distance INTEGER NOT NULL,
    time_sec REAL NOT NULL,
    approximate INTEGER NOT NULL,
    first_lap INTEGER NOT NULL,
    last_lap INTEGER NOT NULL,
    within REAL,
    PRIMARY KEY (workout_id, stroke, distance)
) WITHOUT ROWID;
`;

function trendRow({ swim, day, score, reference }: SwimFacts) {
    const { pool } = swim;
    const timed = swim.totalsOnly ? [] : swim.laps.filter((lap) => !lap.timeEstimated);
    return {
        local_day: day,
        start_at: swim.startAt,
        workout_id: swim.id,
        pool: formatPool(pool),
        stroke_counting: swim.strokeCounting,
        metres: metresOf(swim),
        moving_sec: movingSecOf(swim.laps),
        timed_metres: metresOf({ pool, laps: timed }) || null,
        timed_sec: movingSecOf(timed) || null,
        score: score.total,
        swolf: efficiencyOf(allLengthsOf(timed.filter((lap) => lap.strokeCount)))?.swolf ?? null,
        reference_sec_per_100_m: reference?.secPer100M ?? null,
    };
}

function searchRow({ swim, day, session: { blocks, kind }, records, doubts }: SwimFacts) {
    return {
        local_day: day,
        workout_id: swim.id,
        pool: formatPool(swim.pool),
        kind,
        has_record: Number(records.some(isBroken)),
        has_doubt: Number(doubts.length > 0),
        has_uncounted_lap: Number(swim.laps.some((lap) => lap.excluded)),
        terms: searchableText({
            lines: blocks,
            text: [swim.note, kind, shortNameOfSet(mainSetOf(blocks)), Math.round(distanceOf(swim))].join(
                ' ; ',
            ),
            day,
        }),
    };
}

function setRows({ swim, day, blocks: session }: SwimFacts) {
    return setsOf(session, swim.pool).map(({ key, index, part, blocks }) => {
        const work = workOf(blocks);
        return {
            set_key: key,
            start_at: swim.startAt,
            workout_id: swim.id,
            block: index,
            local_day: day,
            part,
            pace: workPaceOf(blocks, swim.pool),
            repeats: work.length,
            timed_repeats: work.filter((repeat) => repeat.trusted).length,
            stroke_mix: strokeMixOf(blocks),
        };
    });
}

/** One swim's rows, by table. */
export function historyRows(facts: SwimFacts) {
    return {
        trend_figures: [trendRow(facts)],
        search_entries: [searchRow(facts)],
        swum_sets: setRows(facts),
        efforts: facts.efforts.map(({ stroke, distance, timeSec, approximate, laps, within }) => ({
            workout_id: facts.swim.id,
            stroke,
            distance,
            time_sec: timeSec,
            approximate: Number(approximate),
            first_lap: laps.first,
            last_lap: laps.last,
            within,
        })),
    };
}
