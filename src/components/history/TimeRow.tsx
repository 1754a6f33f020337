/** A day and its time, as a row that opens that day's swim. */
import { StyleSheet } from 'react-native';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { type Ink, space } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tap from '../common/Tap';

interface TimeRowProps {
    workoutId: string;
    when: string;
    remark?: string;
    time: string;
    ink?: Ink;
}

export default function TimeRow({ workoutId, when, remark, time, ink }: TimeRowProps) {
    const routes = useRoutes();
    return (
        <Tap style={styles.row} onPress={() => routes.push('Workout', { id: workoutId })}>
            <Row wrap spread style={styles.words}>
                <AppText variant="label">{when}</AppText>
                {remark ? (
                    <AppText variant="caption" ink="secondary">
                        {remark}
                    </AppText>
                ) : null}
            </Row>
            <AppText variant="strong" ink={ink} tabular>
                {time}
            </AppText>
            <Icon name="chevron-right" />
        </Tap>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.lg,
        paddingRight: space.md,
    },
    words: { flex: 1, rowGap: 0, paddingRight: space.xs },
});
