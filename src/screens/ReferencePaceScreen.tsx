/** Chooses the reference pace, which is automatic, typed or from a test, and the swims that it holds for. */
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import Figure from '../components/common/Figure';
import Heading from '../components/common/Heading';
import Loaded from '../components/common/Loaded';
import Pills from '../components/common/Pills';
import Screen from '../components/common/Screen';
import TimeField from '../components/common/TimeField';
import PaceOfferPanel from '../components/paces/PaceOfferPanel';
import ReferenceFigure from '../components/progress/ReferenceFigure';
import { GLOSSARY } from '../data/glossary';
import {
    PACE_REACHES,
    PACE_WAYS,
    type PaceReach,
    type PaceWay,
    usePaceForm,
} from '../hooks/forms/usePaceForm';
import { useCurrentPaces } from '../hooks/queries/useCurrentPaces';
import { useProfile } from '../hooks/queries/useProfile';
import type { RouteProps } from '../navigation/routes';
import { formatClock } from '../utils/format';

const WAY_HELP: Record<PaceWay, string> = {
    Automatic: 'Your best lap of 200 or more in the last 90 days. It follows you as you get faster.',
    Typed: 'About the pace that you could hold for 1,500. It stays until you change it.',
    'From a test': GLOSSARY['pace-test'].tip,
};

const REACH_HELP: Record<PaceReach, string> = {
    'From today':
        'Earlier swims keep the pace, zones and score that they had. One that had no pace takes this one.',
    'All swims': 'Every swim, however old, is scored again with this pace, and its zones move.',
};

function AutomaticPace({ onType }: { onType(): void }) {
    return (
        <Loaded query={useCurrentPaces()}>
            {({ automatic, offer }) => (
                <>
                    {automatic && <ReferenceFigure reference={automatic} />}
                    {offer && <PaceOfferPanel offer={offer} reference={automatic} />}
                    {!automatic && (
                        <Button
                            compact
                            look={offer ? 'link' : 'secondary'}
                            label="No such lap yet. Type a pace"
                            onPress={onType}
                        />
                    )}
                </>
            )}
        </Loaded>
    );
}

function PaceForm({ route, navigation }: RouteProps<'ReferencePace'>) {
    const { unit } = useProfile();
    const { way, setWay, reach, setReach, hasReach, field, secPer100, problem, save } = usePaceForm(
        route.params?.toType ?? false,
        navigation.goBack,
    );
    return (
        <Screen title="Reference pace" footer={<Button label="Save pace" onPress={save} />}>
            <Pills name="How it is set" choices={PACE_WAYS} chosen={way} labelOf={String} onChoose={setWay} />
            <Card>
                <Heading title={way} term={way === 'From a test' ? 'pace-test' : 'reference-pace'} />
                <AppText variant="small" ink="secondary">
                    {WAY_HELP[way]}
                </AppText>
                {way === 'Automatic' && <AutomaticPace onType={() => setWay('Typed')} />}
                {way === 'Typed' && (
                    <TimeField
                        {...field('pace')}
                        label={`Pace per 100 ${unit}`}
                        hint="Type 150 for 1:50."
                        problem={problem}
                    />
                )}
                {way === 'From a test' && (
                    <>
                        <TimeField {...field('trial400')} label={`400 ${unit} time`} />
                        <TimeField {...field('trial200')} label={`200 ${unit} time`} problem={problem} />
                        {secPer100 !== null && (
                            <Figure value={formatClock(secPer100)} unit={`/100 ${unit}`} />
                        )}
                    </>
                )}
            </Card>
            {hasReach && (
                <Card>
                    <Heading title="Holds for" />
                    <Pills
                        name="Which swims it holds for"
                        choices={PACE_REACHES}
                        chosen={reach}
                        labelOf={String}
                        onChoose={setReach}
                    />
                    <AppText variant="small" ink="secondary">
                        {REACH_HELP[reach]}
                    </AppText>
                </Card>
            )}
        </Screen>
    );
}

/** The form starts afresh when an offered pace is taken from inside it. */
export default function ReferencePaceScreen(props: RouteProps<'ReferencePace'>) {
    return <PaceForm key={useProfile().manualPaceSecPer100M} {...props} />;
}
