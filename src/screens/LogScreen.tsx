/** Logs a swim by hand, from nothing or from the plan, or edits a workout. */
import Loaded from '../components/common/Loaded';
import ManualLog from '../components/log/ManualLog';
import { useLogStart } from '../hooks/forms/useLogStart';
import type { RouteProps } from '../navigation/routes';

export default function LogScreen({ route: { params: subject } }: RouteProps<'Log'>) {
    const title = subject.kind === 'edit' ? 'Edit workout' : 'Log a swim';
    return (
        <Loaded query={useLogStart(subject)} screenTitle={title}>
            {(start) => <ManualLog title={title} start={start} />}
        </Loaded>
    );
}
