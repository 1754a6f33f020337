/** Chooses the reference pace: automatic, typed, or worked out from a 400 and a 200. */
import { useState } from 'react';
import { paceFromTimeTrials } from '../analysis/history/referencePace';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import FieldNote from '../components/common/FieldNote';
import Figure from '../components/common/Figure';
import Heading from '../components/common/Heading';
import Loaded from '../components/common/Loaded';
import Pills from '../components/common/Pills';
import Screen from '../components/common/Screen';
import TimeField from '../components/common/TimeField';
import ReferenceFigure from '../components/progress/ReferenceFigure';
import { GLOSSARY } from '../data/glossary';
import { useCurrentPaces } from '../hooks/queries/useCurrentPaces';
import { useProfile, useSaveProfile } from '../hooks/queries/useProfile';
import { referencePaceProblem } from '../models/validation';
import type { RouteProps } from '../navigation/routes';
import { formatClock } from '../utils/format';
import { entryOfSeconds, secondsOfEntry } from '../utils/padEntry';
import { fromMetricPace, toMetricPace } from '../utils/units';

const WAYS = {
    Automatic: 'Your best lap of 200 or more in the last 90 days. It follows you as you get faster.',
    Typed: 'One pace for every swim, old and new: about what you could hold for 1,500.',
    'From a test': GLOSSARY['pace-test'].tip,
};
type Way = keyof typeof WAYS;

export default function ReferencePaceScreen({ route, navigation }: RouteProps<'ReferencePace'>) {
    const profile = useProfile();
    const saveProfile = useSaveProfile();
    const current = useCurrentPaces();
    const { unit, manualPaceSecPer100M: stored } = profile;

    const storedEntry = stored === null ? '' : entryOfSeconds(Math.round(fromMetricPace(stored, unit)));
    const [way, setWay] = useState<Way>(stored === null && !route.params?.toType ? 'Automatic' : 'Typed');
    const [entries, setEntries] = useState({ pace: storedEntry, trial400: '', trial200: '' });
    const [hasTried, setTried] = useState(false);
    const field = (name: keyof typeof entries) => ({
        entry: entries[name],
        onChange: (entry: string) => setEntries({ ...entries, [name]: entry }),
    });

    const typedSec = secondsOfEntry(entries.pace);
    const { secPer100, problem } =
        way === 'Typed'
            ? { secPer100: typedSec, problem: referencePaceProblem(typedSec) }
            : paceFromTimeTrials(secondsOfEntry(entries.trial400), secondsOfEntry(entries.trial200));
    const shownProblem = hasTried ? problem : null;

    function save() {
        const store = (pace: number | null) =>
            saveProfile({ ...profile, manualPaceSecPer100M: pace }, navigation.goBack);
        if (way === 'Automatic') return store(null);
        if (problem) return setTried(true);
        // The field shows the pace rounded, which must not replace the exact one.
        return store(
            way === 'Typed' && entries.pace === storedEntry ? stored : toMetricPace(secPer100, unit),
        );
    }

    return (
        <Screen title="Reference pace" footer={<Button label="Save pace" onPress={save} />}>
            <Pills
                name="How it is set"
                choices={Object.keys(WAYS) as Way[]}
                chosen={way}
                labelOf={(one) => one}
                onChoose={setWay}
            />
            <Card>
                <Heading title={way} term={way === 'From a test' ? 'pace-test' : 'reference-pace'} />
                <AppText variant="small" ink="secondary">
                    {WAYS[way]}
                </AppText>
                {way === 'Automatic' && (
                    <Loaded query={current}>
                        {({ automatic }) =>
                            automatic ? (
                                <ReferenceFigure reference={automatic} />
                            ) : (
                                <Button
                                    compact
                                    look="secondary"
                                    label="No such lap yet. Type a pace"
                                    onPress={() => setWay('Typed')}
                                />
                            )
                        }
                    </Loaded>
                )}
                {way === 'Typed' && (
                    <TimeField
                        {...field('pace')}
                        label={`Pace per 100 ${unit}`}
                        hint="Type 150 for 1:50."
                        problem={shownProblem}
                    />
                )}
                {way === 'From a test' && (
                    <>
                        <TimeField {...field('trial400')} label={`400 ${unit} time`} />
                        <TimeField {...field('trial200')} label={`200 ${unit} time`} problem={shownProblem} />
                        {!problem && <Figure value={formatClock(secPer100)} unit={`/100 ${unit}`} />}
                    </>
                )}
            </Card>
            <FieldNote hint="Changing this scores all your swims again, and moves their zones." />
        </Screen>
    );
}
