/** What a sync did, in words. */
import { formatCount } from '../../utils/format';
import type { SyncResult } from './sync';

/** "3 new swims, 1 already here, 1 open water skipped". */
export function describeSync({ counts, questions }: SyncResult): string {
    const { added, replaced, duplicate, openWater, noDistance, unreadable } = counts;
    return [
        added ? formatCount(added, 'new swim') : !replaced && 'No new swims',
        replaced && `${formatCount(replaced, 'swim')} replaced`,
        duplicate && `${duplicate} already here`,
        questions.length > 0 && `${questions.length} to check`,
        openWater && `${openWater} open water skipped`,
        noDistance && `${noDistance} with no distance skipped`,
        unreadable && `${unreadable} with impossible figures skipped`,
    ]
        .filter(Boolean)
        .join(', ');
}

export function describeProblem({ failure, counts: { notSent } }: SyncResult): string | undefined {
    if (failure || !notSent) return failure?.message;
    return `Strava had trouble sending ${formatCount(notSent, 'swim')}. The next sync tries again.`;
}
