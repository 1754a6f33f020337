/** What the import screens say of swims, files and rows. */
import { countBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { metresOf } from '../../analysis/metrics/totals';
import type { ImportedSwim, SkippedRow } from '../../models/fileReading';
import type { Unit } from '../../models/swim';
import type { FileGroup } from '../../services/import/batch';
import type { PickedFiles } from '../../services/import/readFiles';
import { formatCount, formatMetresIn, formatNumber } from '../../utils/format';

const SKIPPED: Record<SkippedRow['kind'], readonly [one: string, several: string]> = {
    unreadable: ['one that can’t be read', 'that can’t be read'],
    spoiled: ['one in the same swim', 'in the same swim'],
    total: ['a total', 'totals'],
    'no-distance': ['one with no distance', 'with no distance'],
    'other-sport': ['another activity', 'other activities'],
};

/** "212 swims, 371,400 m", in the swims' own unit where they share one. */
export function swimsLine(swims: readonly ImportedSwim[], usual: Unit): string {
    const [unit = usual, ...others] = new Set(swims.map(({ pool }) => pool.unit));
    return `${formatCount(swims.length, 'swim')}, ${formatMetresIn(sumBy(swims, metresOf), others.length > 0 ? usual : unit)}`;
}

export function nameOfGroup([first, ...others]: FileGroup): string {
    return others.length === 0 ? first.name : `${first.name} and ${formatNumber(others.length)} like it`;
}

/** "A total, and 2 with no distance". */
export function skippedLine(rows: readonly SkippedRow[]): string {
    const counts: Partial<Record<string, number>> = countBy(rows, ({ kind }) => kind);
    const parts = Object.entries(SKIPPED).flatMap(([kind, [one, several]]) => {
        const count = counts[kind];
        return !count ? [] : count === 1 ? one : `${formatNumber(count)} ${several}`;
    });
    const line = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(', and ');
    return line.charAt(0).toUpperCase() + line.slice(1);
}

export function passedOverLine({ otherActivities, otherFiles }: PickedFiles): string | null {
    const parts = [
        otherActivities > 0 &&
            formatCount(
                otherActivities,
                'activity that is no pool swim',
                'activities that are no pool swims',
            ),
        otherFiles > 0 && formatCount(otherFiles, 'other file'),
    ].filter(Boolean);
    return parts.length > 0 ? `Passed over ${parts.join(', and ')}.` : null;
}
