/** What the parts that correct a swim have in common. */
import type { Span } from '../../models/doubt';
import type { Lap } from '../../models/swim';

export type CorrectionTarget =
    { kind: 'pool' } | { kind: 'lap'; lap: number } | ({ kind: 'length' } & Omit<Span, 'count'>);

export interface CorrectionProps {
    laps: readonly Lap[];
    onCorrect(laps: readonly Lap[]): void;
    onClose(): void;
}
