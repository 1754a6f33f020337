/** Records and their periods, in words. */
import { STROKE_WORDS } from '../../data/labels';
import type { DatedEffort, RecordEvent } from '../../models/views';
import { type Day, formatDate } from '../../utils/days';
import { formatNumber } from '../../utils/format';
import { withArticle } from '../../utils/words';

export const PERIOD_NAMES = { all: 'All time', year: 'Last 12 months' } as const;

/** "100 free". */
export function nameEvent({ distance, stroke }: RecordEvent): string {
    return `${formatNumber(distance)} ${STROKE_WORDS[stroke].word}`;
}

/** "3 Mar 2024", or "3 Mar 2024, inside a 400" for part of a longer swim. */
export function whenSwum({ day, within }: DatedEffort, today: Day): string {
    return formatDate(day, today) + (within ? `, inside ${withArticle(formatNumber(within))}` : '');
}
