/** One thing that holds across weeks, with its evidence. It opens the screen that shows more of it. */
import { StyleSheet } from 'react-native';
import type { Pattern } from '../../analysis/progress/patterns';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import Inset from '../common/Inset';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import { patternWords } from './patternWords';

export default function PatternRow({ pattern }: { pattern: Pattern }) {
    const routes = useRoutes();
    const { icon, isGood, title, text, evidence } = patternWords(pattern, useProfile().unit, useDay());
    const open = () => {
        const outing = pattern.kind === 'set_improving' && pattern.outings.at(-1);
        const fade = pattern.kind === 'fading' && pattern.fades.at(-1);
        if (outing) routes.navigate('SetHistory', { workoutId: outing.workoutId, block: outing.block });
        else if (fade) routes.navigate('Workout', { id: fade.workoutId });
        else routes.navigate('Tabs', { screen: 'Progress' });
    };
    return (
        <Tap onPress={open} style={styles.row}>
            <Row gap="md">
                <IconTile name={icon} ink={isGood ? 'accent' : 'gold'} />
                <Stack grow>
                    <AppText variant="label">{title}</AppText>
                    <AppText variant="caption" ink="secondary">
                        {text}
                    </AppText>
                </Stack>
                <Icon name="chevron-right" />
            </Row>
            <Inset>
                <Row wrap style={styles.evidence}>
                    {evidence.map(({ label, value }, index) => (
                        <Stack key={index}>
                            <AppText variant="strong" align="center">
                                {value}
                            </AppText>
                            <AppText variant="caption" ink="secondary" align="center">
                                {label}
                            </AppText>
                        </Stack>
                    ))}
                </Row>
            </Inset>
        </Tap>
    );
}

const styles = StyleSheet.create({
    row: { gap: space.sm, padding: space.md },
    evidence: { justifyContent: 'space-around', marginVertical: -space.xs },
});
