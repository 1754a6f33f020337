/** The key swims were quicker than the swimmer's own pace in that stroke and pool lately. */
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf } from '../../models/insight';
import { isSamePool } from '../../models/swim';
import { formatPace } from '../../utils/format';
import { fromMetricPace } from '../../utils/units';
import { capitalised, spokenTime } from '../../utils/words';
import { strokePaceOver } from '../metrics/strokeTotals';
import type { CoachFacts } from './focus';
import { paceIn } from './likeSwims';
import { theRepeats } from './setPhrases';
import { figures, type Voice, type Wording } from './wording';

type AboveUsual = InsightOf<'above_usual'>;

const DAYS = 28;

/** Shorter swims beat an average by nature. */
const LEAST = { distance: 150, metres: 1000, gainSec: 2 };

export function detect({
    focus: { key, likes },
    swim: { pool },
    day,
    history,
}: CoachFacts): AboveUsual | null {
    if (!key || !likes[0] || key.pacing || key.stroke === 'mixed' || key.distance < LEAST.distance)
        return null;
    const lately = history.recent.filter(
        (earlier) => day - earlier.day <= DAYS && isSamePool(earlier.pool, pool),
    );
    const usual = strokePaceOver(lately, key.stroke, LEAST.metres);
    const [paceSec, usualSec] = [
        Math.round(paceIn(likes[0].swims)),
        Math.round(fromMetricPace(usual ?? 0, pool.unit)),
    ];
    return usualSec - paceSec >= LEAST.gainSec
        ? { kind: 'above_usual', repeats: key, paceSec, usualSec }
        : null;
}

export function describe({ repeats, paceSec, usualSec }: AboveUsual, { pool }: Voice): Wording {
    const gain = spokenTime(usualSec - paceSec);
    const were = repeats.times.length > 1 ? 'averaged' : 'was';
    const text = `${capitalised(theRepeats(repeats))} ${were} ${gain} per 100 quicker than your usual ${STROKE_WORDS[repeats.stroke].name}`;
    return {
        tone: 'strength',
        chip: `${gain} quicker than usual`,
        text,
        headlines: [],
        sentence: `${text} in this pool.`,
        meaning:
            'Your usual pace covers all your swimming in that stroke over four weeks, easy laps included.',
        figures: figures({ Today: formatPace(paceSec, pool.unit), Usual: formatPace(usualSec, pool.unit) }),
        laps: null,
    };
}
