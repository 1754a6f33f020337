/**
 * The ways in which two swims can be one. So that no swim is compared with all the others, each rule files a
 * swim on a few shelves, and names the few on which its match could be.
 */
import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Duplicate, SwimIdentity } from '../../models/duplicate';
import { DAY_MS, dayOfSwim, MINUTE_MS } from '../../utils/days';
import { poolMetres } from '../../utils/units';

export type Dated = SwimIdentity & { startAt: number };
export type Shelf = string | number;

export interface Rule {
    reason: Duplicate['reason'];
    filesOn(swim: Dated): Shelf[];
    looksOn(swim: Dated): Shelf[];
    /** What `matches` reads of a filed swim. */
    reads(swim: Dated): number[];
    matches(swim: Dated, other: Dated): boolean;
}

const SAME_START_MS = 2 * MINUTE_MS;
const SAME_DAY_TOLERANCE = 0.05;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** A watch that was left running doesn't overlap the next swim. */
const LONGEST_SWIM_MS = 4 * 60 * MINUTE_MS;

const distancesOf = (swim: Dated) => uniq([swim.metres, swim.recordedMetres]);
const wallClockOf = (swim: Dated) => swim.startAt + swim.utcOffsetMin * MINUTE_MS;
const lastingMs = (swim: Dated) => Math.min(swim.durationSec * 1000, LONGEST_SWIM_MS);

/** A typed swim's time is often only when it was typed. */
const isRecording = (swim: Dated) => swim.hasClockTime && swim.source !== 'manual';

const LOOSE_ORIGINS = ['manual', 'diary'];
const ORIGINS = ['fit', 'csv', 'strava', ...LOOSE_ORIGINS];

/** A sheet of bare dates is another source than a device's sheet. */
const originOf = (swim: Dated) => (swim.hasClockTime || swim.source === 'manual' ? swim.source : 'diary');

function timeShelves(from: number, to: number): number[] {
    return range(Math.floor(from / QUARTER_HOUR_MS), Math.floor(to / QUARTER_HOUR_MS) + 1);
}

/** Each band of distance is 6% wide, so a distance within 5% is in the same band or the next. */
function dayShelves(swim: Dated, origin: string, steps: readonly number[]): string[] {
    const day = dayOfSwim(swim);
    return distancesOf(swim).flatMap((metres) =>
        steps.map((step) => `${origin} ${day} ${Math.floor(Math.log(metres) / 0.06) + step}`),
    );
}

function distancesAgree(a: Dated, b: Dated, toleranceAt: (metres: number) => number): boolean {
    return distancesOf(a).some((one) =>
        distancesOf(b).some((other) => Math.abs(one - other) <= toleranceAt(Math.max(one, other))),
    );
}

function isSameDistance(a: Dated, b: Dated): boolean {
    return distancesAgree(a, b, () => Math.min(poolMetres(a.pool), poolMetres(b.pool)) / 2);
}

/** The pool's clock counts as well as the instant, because a sheet's "07:00" is read in the phone's time zone. */
const startsOf = (swim: Dated) => (swim.hasClockTime ? uniq([swim.startAt, wallClockOf(swim)]) : []);

export const SAME_START: Rule = {
    reason: 'same-start',
    filesOn: (swim) => startsOf(swim).flatMap((at) => timeShelves(at, at)),
    looksOn: (swim) => startsOf(swim).flatMap((at) => timeShelves(at - SAME_START_MS, at + SAME_START_MS)),
    reads: (swim) => [...startsOf(swim), ...distancesOf(swim), swim.pool.length],
    matches: (a, b) =>
        Math.min(Math.abs(a.startAt - b.startAt), Math.abs(wallClockOf(a) - wallClockOf(b))) <=
            SAME_START_MS && isSameDistance(a, b),
};

/** The same for two swims that are known only by their date. */
export const SAME_DATE: Rule = {
    reason: 'same-start',
    filesOn: (swim) => (swim.hasClockTime ? [] : dayShelves(swim, 'diary', [0])),
    looksOn: (swim) => (swim.hasClockTime ? [] : dayShelves(swim, 'diary', [0, -1, 1])),
    reads: (swim) => [...distancesOf(swim), swim.pool.length],
    matches: isSameDistance,
};

const contentShelf = (swim: Dated, step: number) =>
    `${dayOfSwim(swim) + step} ${Math.round(swim.recordedMetres)} ${Math.round(swim.durationSec)}`;

/** A sheet's swim that was read before in some other time zone. */
export const OTHER_ZONE: Rule = {
    reason: 'same-day',
    filesOn: (swim) => (swim.zoneUnknown ? [contentShelf(swim, 0)] : []),
    looksOn: (swim) => (swim.source === 'csv' ? [0, -1, 1].map((step) => contentShelf(swim, step)) : []),
    reads: (swim) => [swim.startAt],
    matches(a, b) {
        const apartMs = Math.abs(a.startAt - b.startAt);
        return apartMs < DAY_MS && apartMs % QUARTER_HOUR_MS === 0;
    },
};

const spanShelves = (swim: Dated) =>
    isRecording(swim) ? timeShelves(swim.startAt, swim.startAt + lastingMs(swim)) : [];

export const OVERLAP: Rule = {
    reason: 'overlap',
    filesOn: spanShelves,
    looksOn: spanShelves,
    reads: (swim) => [swim.startAt, lastingMs(swim)],
    matches(a, b) {
        const endAt = Math.min(a.startAt + lastingMs(a), b.startAt + lastingMs(b));
        // Two swims back to back can seem to share a moment, as a sheet rounds its starts to the minute.
        const slackMs = Math.min(MINUTE_MS, lastingMs(a) / 2, lastingMs(b) / 2);
        return endAt - Math.max(a.startAt, b.startAt) > slackMs;
    },
};

/** A typed or date-only swim, and another source's swim of that day and about that distance. */
export const SAME_DAY: Rule = {
    reason: 'same-day',
    filesOn: (swim) => dayShelves(swim, originOf(swim), [0]),
    looksOn: (swim) =>
        (isRecording(swim) ? LOOSE_ORIGINS : ORIGINS)
            .filter((origin) => origin !== originOf(swim))
            .flatMap((origin) => dayShelves(swim, origin, [0, -1, 1])),
    reads: distancesOf,
    matches: (a, b) => distancesAgree(a, b, (metres) => metres * SAME_DAY_TOLERANCE),
};
