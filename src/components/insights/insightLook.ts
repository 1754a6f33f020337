/** The icon and colour of each insight. */
import type { Insight, InsightKind } from '../../models/briefing';
import type { Ink } from '../../theme';
import type { IconName } from '../common/Icon';

const ICONS: Partial<Record<InsightKind, IconName>> = {
    pr: 'trophy',
    set_held: 'equal',
    negative_split: 'chevron-double-up',
    fast_start: 'speedometer',
    stroke_drift: 'waves',
    swolf_best: 'star-four-points',
    zone_heavy: 'chart-donut',
    reference_improved: 'timer-outline',
    longest_swim: 'map-marker-distance',
    volume_jump: 'chart-bar',
    comeback: 'calendar-check-outline',
    long_rests: 'timer-sand',
    technique_day: 'tune-variant',
    stroke_mix: 'shuffle-variant',
    first_swim: 'flag-outline',
};

export function insightLook({ kind, tone }: Pick<Insight, 'kind' | 'tone'>): { icon: IconName; ink: Ink } {
    const isStrength = tone === 'strength';
    return {
        icon: ICONS[kind] ?? (isStrength ? 'trending-up' : 'trending-down'),
        ink: isStrength && kind !== 'pr' ? 'accent' : 'gold',
    };
}
