/** Recent sessions, to start a swim from the sets of one. */
import { distanceOf } from '../../analysis/metrics/totals';
import { nameLine } from '../../analysis/session/notation';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { useEarlierSessions } from '../../hooks/queries/useEarlierSessions';
import { useDay } from '../../hooks/ui/useDay';
import { isBlank } from '../../logForm/rows';
import { withSetsOf } from '../../logForm/sets';
import { focusedOn } from '../../logForm/typing';
import { DURATION_CELL } from '../../models/logForm';
import type { SwumBlock } from '../../models/session';
import type { Swim } from '../../models/swim';
import { dayOfSwim, formatRecentDay } from '../../utils/days';
import { formatDistance } from '../../utils/format';
import AppText from '../common/AppText';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Sheet from '../common/Sheet';

interface EarlierSwimSheetProps {
    editor: LogEditor;
    onClose(): void;
}

const MOST_LINES = 4;

/** The first few lines, from the main set on where that comes later. */
function outlineOf(blocks: readonly SwumBlock[]): string {
    const main = blocks.findIndex(({ part }) => part === 'main');
    const first = main < MOST_LINES ? 0 : main;
    const lines = blocks.slice(first, first + MOST_LINES).map(nameLine);
    return [first > 0 && '…', ...lines, first + lines.length < blocks.length && '…']
        .filter(Boolean)
        .join(' · ');
}

export default function EarlierSwimSheet({ editor: { form, update }, onClose }: EarlierSwimSheetProps) {
    const today = useDay();
    const query = useEarlierSessions();
    const replacesRows = !form.rows.every(isBlank);
    const choose = (swim: Swim, blocks: readonly SwumBlock[]) => {
        onClose();
        update((typing) => focusedOn({ ...typing, form: withSetsOf(form, swim, blocks) }, DURATION_CELL));
    };
    // It opens once it has its list, so that no row moves under a finger.
    if (query.isPending) return null;
    return (
        <Sheet title="Swim it again" onClose={onClose}>
            <Loaded query={query}>
                {(sessions) =>
                    sessions.length === 0 ? (
                        <AppText ink="secondary">
                            Once you have saved a swim with sets, you can start another from them here.
                        </AppText>
                    ) : (
                        <>
                            <AppText variant="small" ink={replacesRows ? 'gold' : 'secondary'}>
                                {replacesRows
                                    ? 'Its sets take the place of those that you have typed.'
                                    : 'Start from a swim’s sets, without its times.'}
                            </AppText>
                            <ListGroup>
                                {sessions.map(({ workout, blocks }) => (
                                    <ListRow
                                        key={workout.id}
                                        icon="history"
                                        label={`${formatRecentDay(dayOfSwim(workout), today)} · ${formatDistance(distanceOf(workout), workout.pool.unit)}`}
                                        detail={outlineOf(blocks)}
                                        onPress={() => choose(workout, blocks)}
                                    />
                                ))}
                            </ListGroup>
                        </>
                    )
                }
            </Loaded>
        </Sheet>
    );
}
