/** The icon and colour of each insight. */
import type { Tone, WordedInsight } from '../../models/briefing';
import type { InsightKind } from '../../models/insight';
import type { Ink } from '../../theme';
import type { IconName } from '../common/Icon';

const ICONS: Partial<Record<InsightKind, IconName>> = {
    pr: 'trophy',
    test: 'timer-check-outline',
    set_held: 'equal',
    set_descended: 'stairs-up',
    set_uneven: 'chart-line-variant',
    ladder_pace: 'ladder',
    stroke_mix: 'shuffle-variant',
    round_times: 'repeat',
    second_time: 'triangle-outline',
    best_swims: 'swim',
    negative_split: 'chevron-double-up',
    fast_start: 'speedometer',
    split_range: 'approximately-equal',
    other_sets: 'playlist-plus',
    stroke_drift: 'waves',
    season_best: 'medal-outline',
    long_best: 'medal-outline',
    swolf_best: 'star-four-points',
    zone_heavy: 'chart-donut',
    reference_improved: 'timer-outline',
    longest_swim: 'map-marker-distance',
    volume_jump: 'chart-bar',
    comeback: 'calendar-check-outline',
    regular: 'calendar-sync-outline',
    long_rests: 'timer-sand',
    technique_day: 'tune-variant',
    first_swim: 'flag-outline',
};

/** For the kinds that can go either way. */
const TRENDS: Record<Tone, IconName> = {
    strength: 'trending-up',
    'work-on': 'trending-down',
    note: 'trending-neutral',
};

const INKS: Record<Tone, Ink> = { strength: 'accent', 'work-on': 'gold', note: 'secondary' };

export function insightLook({ kind, tone }: Pick<WordedInsight, 'kind' | 'tone'>): {
    icon: IconName;
    ink: Ink;
} {
    return { icon: ICONS[kind] ?? TRENDS[tone], ink: kind === 'pr' ? 'gold' : INKS[tone] };
}
