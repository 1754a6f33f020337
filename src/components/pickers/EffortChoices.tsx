/** How hard a swim felt, from 1 to 10. A second tap takes it back. */
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { themedStyles } from '../../hooks/ui/useTheme';
import { EFFORT } from '../../models/limits';
import { radius } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

interface EffortChoicesProps {
    effort: number | undefined;
    onChoose(effort: number | undefined): void;
}

const QUESTION = 'How hard did it feel?';

/** One for each two steps. */
const WORDS = ['Very easy', 'Easy', 'Steady', 'Hard', 'All out'];

export default function EffortChoices({ effort, onChoose }: EffortChoicesProps) {
    const styles = useStyles();
    return (
        <Stack gap="sm">
            <Row spread wrap>
                <AppText variant="label">{QUESTION}</AppText>
                <AppText variant="caption" ink={effort ? 'accent' : 'secondary'}>
                    {effort ? WORDS[Math.ceil(effort / 2) - 1] : '10 is all out'}
                </AppText>
            </Row>
            <Stack gap="sm" role="radiogroup" aria-label={QUESTION}>
                {chunk(range(EFFORT.min, EFFORT.max + 1), 5).map((steps) => (
                    <Row key={steps[0]}>
                        {steps.map((step) => (
                            <Tap
                                key={step}
                                role="radio"
                                aria-label={`Effort ${step}`}
                                aria-checked={step === effort}
                                onPress={() => onChoose(step === effort ? undefined : step)}
                                style={[styles.step, step === effort && styles.chosen]}
                            >
                                <AppText
                                    variant="strong"
                                    ink={step === effort ? 'onAccent' : 'text'}
                                    maxFontSizeMultiplier={1.5}
                                >
                                    {step}
                                </AppText>
                            </Tap>
                        ))}
                    </Row>
                ))}
            </Stack>
        </Stack>
    );
}

const useStyles = themedStyles((colors) => ({
    step: { flex: 1, alignItems: 'center', borderRadius: radius.tile, backgroundColor: colors.raised },
    chosen: { backgroundColor: colors.accent },
}));
