/** A swim's briefing and insights in words. */
import type { Analysis } from '../../models/analysis';
import type { Swim, Unit } from '../../models/swim';

export function briefingOf(_swim: Swim, { briefing, insights }: Analysis, _unit: Unit) {
    return { ...briefing, insights };
}
