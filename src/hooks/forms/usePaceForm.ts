/** The reference pace's form: how it is set, what is typed, and which swims it holds for. */
import { useState } from 'react';
import { withManualPace } from '../../analysis/history/manualPaces';
import { paceFromTimeTrials } from '../../analysis/history/referencePace';
import { referencePaceProblem } from '../../models/validation';
import { entryOfSeconds, secondsOfEntry } from '../../utils/padEntry';
import { fromMetricPace, toMetricPace } from '../../utils/units';
import { useSaveProfile } from '../mutations/useSaveProfile';
import { useProfile } from '../queries/useProfile';
import { useDay } from '../ui/useDay';

export const PACE_WAYS = ['Automatic', 'Typed', 'From a test'] as const;
export type PaceWay = (typeof PACE_WAYS)[number];

export const PACE_REACHES = ['From today', 'All swims'] as const;
export type PaceReach = (typeof PACE_REACHES)[number];

export function usePaceForm(toType: boolean, onSaved: () => void) {
    const profile = useProfile();
    const saveProfile = useSaveProfile();
    const today = useDay();
    const { unit, manualPaceSecPer100M: stored } = profile;

    const storedEntry = stored === null ? '' : entryOfSeconds(Math.round(fromMetricPace(stored, unit)));
    const [way, setWay] = useState<PaceWay>(stored === null && !toType ? 'Automatic' : 'Typed');
    const [reach, setReach] = useState<PaceReach>('From today');
    const [entries, setEntries] = useState({ pace: storedEntry, trial400: '', trial200: '' });
    const [triedWay, setTriedWay] = useState<PaceWay | null>(null);

    const secondsIn = (name: keyof typeof entries) => secondsOfEntry(entries[name] || '0');
    const typedSec = secondsIn('pace');
    const { secPer100, problem } =
        way === 'Typed'
            ? { secPer100: typedSec, problem: referencePaceProblem(typedSec) }
            : paceFromTimeTrials(secondsIn('trial400'), secondsIn('trial200'));

    async function save() {
        const store = (pace: number | null) =>
            saveProfile(withManualPace(profile, pace, reach === 'All swims' ? 'all' : today), onSaved);
        if (way === 'Automatic') return store(null);
        if (problem) return setTriedWay(way);
        // The field shows the pace rounded, which must not replace the exact one.
        return store(
            way === 'Typed' && entries.pace === storedEntry ? stored : toMetricPace(secPer100, unit),
        );
    }

    return {
        way,
        setWay,
        reach,
        setReach,
        hasReach: way !== 'Automatic' || stored !== null || profile.earlierPaces !== undefined,
        field: (name: keyof typeof entries) => ({
            entry: entries[name],
            onChange: (entry: string) => setEntries({ ...entries, [name]: entry }),
        }),
        secPer100: problem ? null : secPer100,
        problem: triedWay === way ? problem : null,
        save,
    };
}
