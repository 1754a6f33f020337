/** What the session's card and its sheet both take. */
import type { Reference } from '../../models/pace';
import type { SwumBlock } from '../../models/session';

export interface SessionProps<S> {
    swim: S;
    blocks: readonly SwumBlock[];
    reference: Reference | null;
    /** Absent until the swim is saved. */
    workoutId?: string;
    onChange(swim: S): unknown;
}
