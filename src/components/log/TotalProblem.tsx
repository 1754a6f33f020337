/** What is wrong with a swim's total time, and the way to have it added up instead. */
import { StyleSheet } from 'react-native';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { withTotalAddedUp } from '../../logForm/edits';
import { formProblems } from '../../logForm/problems';
import { space } from '../../theme';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import Row from '../common/Row';
import Stack from '../common/Stack';

export default function TotalProblem({ editor: { form, problems, change } }: { editor: LogEditor }) {
    const problem = problems.find(({ cell }) => cell.row === null);
    if (!problem) return null;
    const addedUp = withTotalAddedUp(form);
    return (
        <Row style={styles.row}>
            <Stack grow>
                <FieldNote problem={problem.message} />
            </Stack>
            {formProblems(addedUp).length < problems.length && (
                <Button compact look="link" label="Add them up" onPress={() => change(addedUp)} />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({ row: { paddingLeft: space.xs } });
