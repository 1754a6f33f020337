/** The link to a main set's history. Where the whole of it is new, it leads to its longest line that isn't. */
import { maxBy } from 'es-toolkit/array';
import { lineDistance } from '../../analysis/session/lines';
import { shortNameOfSet } from '../../analysis/session/notation';
import { useTimesSwum } from '../../hooks/queries/useSetHistory';
import type { Block } from '../../models/session';
import { WHOLE_MAIN_SET } from '../../models/views';
import SetHistoryLink from './SetHistoryLink';

interface MainSetLinkProps {
    workoutId: string;
    /** All of the session's. */
    blocks: readonly Block[];
}

export default function MainSetLink({ workoutId, blocks }: MainSetLinkProps) {
    const timesOf = useTimesSwum(workoutId);
    if (timesOf(WHOLE_MAIN_SET) > 0)
        return <SetHistoryLink workoutId={workoutId} blockIndex={WHOLE_MAIN_SET} />;

    const lines = blocks.flatMap((block, index) => (block.part === 'main' ? { block, index } : []));
    const known = maxBy(
        lines.filter(({ index }) => timesOf(index) > 0),
        ({ block }) => lineDistance(block),
    );
    if (!known) return null;
    const name = lines.length > 1 ? shortNameOfSet([known.block]) : undefined;
    return <SetHistoryLink workoutId={workoutId} blockIndex={known.index} name={name} />;
}
