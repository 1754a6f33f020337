/** What is said about a duplicate. */
import { SOURCE_NAMES } from '../../data/labels';
import type { Duplicate, DuplicateChoice, SwimIdentity } from '../../models/duplicate';
import { type Day, formatStart } from '../../utils/days';
import { formatClock, formatMetresIn } from '../../utils/format';

export const CHOICE_LABELS: Record<DuplicateChoice, string> = {
    skip: 'Skip',
    'keep-both': 'Keep both',
    replace: 'Replace',
};

export const WHAT_REPLACE_KEEPS =
    'Replace keeps your note and effort, and your fixes only if it is the same file.';

const DETAILS: Record<SwimIdentity['detail'], string> = {
    totals: 'totals only',
    laps: 'with laps',
    lengths: 'with timed lengths',
};

const REASONS: Record<Duplicate['reason'], string> = {
    'same-id': 'this swim',
    'same-start': 'a swim with this start and distance',
    overlap: 'a swim recorded at the same time',
    'same-day': 'a swim of about this distance that day',
};

export function reasonWords({ reason, workoutId }: Duplicate): string {
    return `${workoutId === undefined ? 'This import' : 'Your log'} already has ${REASONS[reason]}.`;
}

/** "Fri 8 Jan, 06:45 · 2,000 m in 41:20". */
export function swimLine({ startAt, ...swim }: SwimIdentity, today: Day): string {
    const figures = `${formatMetresIn(swim.metres, swim.pool.unit)} in ${formatClock(swim.durationSec)}`;
    return startAt === null ? figures : `${formatStart({ ...swim, startAt }, today)} · ${figures}`;
}

/** "Watch file, with timed lengths". */
export function originLine({ source, detail }: SwimIdentity): string {
    return `${SOURCE_NAMES[source]}, ${DETAILS[detail]}`;
}
