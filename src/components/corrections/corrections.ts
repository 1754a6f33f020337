/** What the parts that correct a swim have in common. */
import type { Span } from '../../models/doubt';

export type CorrectionTarget =
    { kind: 'pool' } | { kind: 'lap'; lap: number } | ({ kind: 'length' } & Omit<Span, 'count'>);

export interface CorrectionProps<S> {
    swim: S;
    onChange(swim: S): unknown;
    onClose(): void;
}

export const KIT_EFFECT = 'Laps swum with kit stay out of records, the reference pace and comparisons.';
