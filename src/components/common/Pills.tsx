/** A choice of one from a few, side by side. */
import { View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import { radius, space, TOUCH_TARGET } from '../../theme';
import AppText from './AppText';
import Tap from './Tap';

interface PillsProps<T> {
    name: string;
    choices: readonly T[];
    chosen: T | null;
    labelOf(choice: T): string;
    onChoose(choice: NoInfer<T>): unknown;
}

/** More choices than this need all the width of a small phone. */
const ROOMY = 3;

export default function Pills<T>({ name, choices, chosen, labelOf, onChoose }: PillsProps<T>) {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={name} style={styles.track}>
            {choices.map((choice) => (
                <Tap
                    key={labelOf(choice)}
                    role="radio"
                    aria-checked={choice === chosen}
                    onPress={() => onChoose(choice)}
                    style={styles.target}
                >
                    <View
                        style={[
                            styles.pill,
                            choices.length <= ROOMY && styles.roomy,
                            choice === chosen && styles.chosen,
                        ]}
                    >
                        <AppText
                            variant="label"
                            ink={choice === chosen ? 'onAccent' : 'secondary'}
                            align="center"
                        >
                            {labelOf(choice)}
                        </AppText>
                    </View>
                </Tap>
            ))}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        maxWidth: '100%',
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: colors.raised,
    },
    target: { flexGrow: 1, padding: 3 },
    pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.button },
    roomy: { paddingHorizontal: space.sm },
    chosen: { backgroundColor: colors.accent },
}));
