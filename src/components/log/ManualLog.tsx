/** The manual log: rows to type, live totals, Save, and the number pad. */
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { distanceOf, elapsedSecOf, movingSecOf, pacePer100 } from '../../analysis/metrics/totals';
import { useLogForm } from '../../hooks/forms/useLogForm';
import type { LogStart } from '../../hooks/forms/useLogStart';
import { hasOpenTarget, withTargetsAccepted } from '../../logForm/edits';
import { formProblems } from '../../logForm/problems';
import { lapsOfForm } from '../../logForm/rows';
import { column, space } from '../../theme';
import { formatClock, formatNumber, formatPace } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ConfirmButton from '../common/ConfirmButton';
import Figure from '../common/Figure';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Screen from '../common/Screen';
import Stack from '../common/Stack';
import LogChips from './LogChips';
import LogOptions from './LogOptions';
import LogPad from './LogPad';
import LogTable from './LogTable';

interface ManualLogProps {
    title: string;
    start: LogStart;
}

export default function ManualLog({ title, start }: ManualLogProps) {
    const editor = useLogForm(start);
    const { bottom } = useSafeAreaInsets();
    const { form, focus } = editor;
    const { pool } = form;
    const laps = lapsOfForm(form);
    const distance = distanceOf({ pool, laps });
    const movingSec = movingSecOf(laps);
    const isAllTimed = distance > 0 && laps.every((lap) => lap.timeSec > 0);

    const acceptTargets = () => {
        const accepted = withTargetsAccepted(form);
        editor.change(accepted);
        // Kick and drills have no target, so their times are still to be typed.
        editor.focusOn(formProblems(accepted)[0]?.cell ?? null);
    };

    const above = (
        <>
            <LogChips editor={editor} elapsedSec={isAllTimed ? elapsedSecOf(laps) : null} />
            {editor.isRestored && (
                <ListRow icon="history" label="Your unsaved draft">
                    <ConfirmButton
                        label="Start again"
                        consequence="What you typed here is discarded."
                        confirmLabel="Discard the draft"
                        onConfirm={editor.startAgain}
                    />
                </ListRow>
            )}
            {form.rows.some(hasOpenTarget) && (
                <ListRow icon="clipboard-text-outline" label="Type the times you swam">
                    <Button compact look="link" label="I hit the targets" onPress={acceptTargets} />
                </ListRow>
            )}
        </>
    );
    return (
        <Screen title={title} ownScrolling aboveBar>
            <LogTable editor={editor} above={above} below={<LogOptions editor={editor} laps={laps} />} />
            <Row style={[styles.totals, !focus && { paddingBottom: bottom + space.lg }]}>
                <Stack grow>
                    <Figure value={formatNumber(distance)} unit={pool.unit} />
                    <AppText variant="caption" ink="secondary" maxFontSizeMultiplier={1.3}>
                        {`${formatClock(movingSec)} moving${isAllTimed ? ` · ${formatPace(pacePer100(movingSec, distance), pool.unit)}` : ''}`}
                    </AppText>
                </Stack>
                <Stack grow>
                    <Button label="Save workout" onPress={editor.save} />
                </Stack>
            </Row>
            {focus && <LogPad editor={editor} cell={focus} bottomInset={bottom} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    totals: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
