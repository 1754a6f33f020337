/** What the planner asks: a goal, a distance or a time, and a stroke. */
import { StyleSheet, View } from 'react-native';
import { GOAL_TYPE_NAMES, PLAN_GOAL_NAMES, STROKE_WORDS } from '../../data/labels';
import { PLAN_STEP, PLAN_TARGETS, type PlanChoices } from '../../hooks/forms/usePlanner';
import { PLAN_GOALS } from '../../models/focusSet';
import { PLAN_DISTANCE, PLAN_MINUTES } from '../../models/limits';
import { RACE_STROKES, type Unit } from '../../models/swim';
import { space } from '../../theme';
import Card from '../common/Card';
import Pills from '../common/Pills';
import Stack from '../common/Stack';
import Stepper from '../pickers/Stepper';

interface PlanChoicesFormProps {
    choices: PlanChoices;
    unit: Unit;
    onChoose(change: Partial<PlanChoices>): void;
}

export default function PlanChoicesForm({ choices, unit, onChoose }: PlanChoicesFormProps) {
    return (
        <Stack gap="sm">
            <Pills
                name="Goal"
                choices={PLAN_GOALS}
                chosen={choices.goal}
                labelOf={(goal) => PLAN_GOAL_NAMES[goal]}
                onChoose={(goal) => onChoose({ goal })}
            />
            <Card style={styles.target}>
                <View style={styles.kind}>
                    <Pills
                        name="Target"
                        choices={PLAN_TARGETS}
                        chosen={choices.by}
                        labelOf={(by) => GOAL_TYPE_NAMES[by]}
                        onChoose={(by) => onChoose({ by })}
                    />
                </View>
                <View style={styles.amount}>
                    {choices.by === 'distance' ? (
                        <Stepper
                            name="Target distance"
                            value={choices.distance}
                            unit={unit}
                            range={PLAN_DISTANCE}
                            step={PLAN_STEP.distance}
                            onChange={(distance) => onChoose({ distance })}
                        />
                    ) : (
                        <Stepper
                            name="Target time"
                            value={choices.minutes}
                            unit="min"
                            range={PLAN_MINUTES}
                            step={PLAN_STEP.minutes}
                            onChange={(minutes) => onChoose({ minutes })}
                        />
                    )}
                </View>
            </Card>
            <Pills
                name="Stroke"
                choices={RACE_STROKES}
                chosen={choices.stroke}
                labelOf={(stroke) => STROKE_WORDS[stroke].label}
                onChoose={(stroke) => onChoose({ stroke })}
            />
        </Stack>
    );
}

const styles = StyleSheet.create({
    target: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.sm },
    amount: { flexGrow: 1, flexBasis: 176 },
    kind: { flexGrow: 1, flexBasis: 140, maxWidth: '100%' },
});
