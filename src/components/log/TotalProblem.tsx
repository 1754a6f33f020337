/** What is wrong with a swim's total time, and the ways to make it fit. */
import { StyleSheet } from 'react-native';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { withoutSendOffs, withTotalAddedUp } from '../../logForm/edits';
import { formProblems } from '../../logForm/problems';
import { space } from '../../theme';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import Row from '../common/Row';
import Stack from '../common/Stack';

export default function TotalProblem({ editor: { form, problems, change } }: { editor: LogEditor }) {
    const problem = problems.find(({ cell }) => cell.row === null);
    if (!problem) return null;
    const waysOut = [
        { label: 'Drop the send-offs', mended: withoutSendOffs(form) },
        { label: 'Add them up', mended: withTotalAddedUp(form) },
    ].filter(({ mended }) => formProblems(mended).length < problems.length);
    return (
        <Stack style={styles.problem}>
            <FieldNote problem={problem.message} />
            <Row wrap>
                {waysOut.map(({ label, mended }) => (
                    <Button
                        key={label}
                        compact
                        look="secondary"
                        label={label}
                        onPress={() => change(mended)}
                    />
                ))}
            </Row>
        </Stack>
    );
}

const styles = StyleSheet.create({ problem: { gap: space.xs, paddingLeft: space.xs } });
