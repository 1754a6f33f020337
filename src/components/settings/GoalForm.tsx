/** Sets, changes or removes the weekly goal, with targets suggested from recent weeks. */
import { useState } from 'react';
import {
    GOAL_FIGURES,
    goalOfTyped,
    goalToSave,
    suggestedTargets,
    typedFigureOf,
} from '../../analysis/progress/goals';
import { GOAL_TYPE_NAMES } from '../../data/labels';
import { useSaveGoal } from '../../hooks/mutations/useSaveGoal';
import { useProfile } from '../../hooks/queries/useProfile';
import { useRoutes } from '../../hooks/ui/useRoutes';
import { GOAL_TYPES, type GoalType, type WeeklyGoal } from '../../models/profile';
import type { Totals } from '../../models/views';
import { formatGoal } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Pills from '../common/Pills';
import Screen from '../common/Screen';
import Stack from '../common/Stack';
import Option from '../pickers/Option';
import Stepper from '../pickers/Stepper';

interface GoalFormProps {
    goal: WeeklyGoal | null;
    recentWeeks: readonly Totals[];
}

export const GOAL_TITLE = 'Weekly goal';

const FROM_RECENT_WEEKS = ['About what you do now', 'A little more', 'A stretch'];
const FOR_STARTERS = ['One or two swims', 'Two or three swims', 'Three swims or more'];

export default function GoalForm({ goal, recentWeeks }: GoalFormProps) {
    const { unit } = useProfile();
    const routes = useRoutes();
    const saveGoal = useSaveGoal();
    const [type, setType] = useState(goal?.type ?? 'distance');
    const [typed, setTyped] = useState<Partial<Record<GoalType, number>>>(
        goal ? { [goal.type]: typedFigureOf(goal, unit) } : {},
    );

    const { usual, figures } = suggestedTargets(type, recentWeeks, unit);
    const figure = typed[type] ?? Math.min(...figures);
    const setFigure = (value: number) => setTyped({ ...typed, [type]: value });
    const shown = (value: number) => formatGoal(goalOfTyped(type, value, unit), unit);
    const save = (saved: WeeklyGoal | null) => saveGoal(saved, () => routes.goBack());

    const footer = (
        <>
            {goal && <Button compact look="dangerLink" label="Remove goal" onPress={() => save(null)} />}
            <Button label="Save goal" onPress={() => save(goalToSave(goal, type, figure, unit))} />
        </>
    );
    return (
        <Screen title={GOAL_TITLE} footer={footer}>
            <Pills
                name="Goal type"
                choices={GOAL_TYPES}
                chosen={type}
                labelOf={(one) => GOAL_TYPE_NAMES[one]}
                onChoose={setType}
            />
            <Card look="hero">
                <Heading
                    title={type === 'distance' ? 'Distance each week' : 'Moving time each week'}
                    term={type === 'distance' ? 'weekly-goal' : 'moving-time'}
                />
                <Stepper
                    large
                    name="Weekly target"
                    value={figure}
                    unit={type === 'distance' ? unit : 'min'}
                    range={GOAL_FIGURES[type].range}
                    step={GOAL_FIGURES[type].step}
                    onChange={setFigure}
                />
                <AppText variant="caption" ink="secondary" align="center">
                    {usual === null
                        ? 'A week runs from Monday to Sunday'
                        : `You usually swim ${shown(usual)} a week`}
                </AppText>
            </Card>
            <Heading title="Suggested" ink="secondary" />
            <Stack gap="sm" role="radiogroup" aria-label="Suggested targets">
                {figures.map((suggested, index) => (
                    <Option
                        key={suggested}
                        label={shown(suggested)}
                        detail={(usual === null ? FOR_STARTERS : FROM_RECENT_WEEKS)[index]}
                        isChosen={suggested === figure}
                        onPress={() => setFigure(suggested)}
                    />
                ))}
            </Stack>
        </Screen>
    );
}
