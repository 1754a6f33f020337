/** Small remembered choices. Each has a few possible values, of which the first is the default. */
import type { KeyValueStore } from './dependencies';

export const FLAGS = {
    theme: ['phone', 'light', 'dark'],
    trendWeeks: [12, 4, 52, 'all'],
    recordsPeriod: ['all', 'year'],
    logDistanceAs: ['lengths', 'distance'],
    logMode: ['sets', 'total'],
    logRestAs: ['rest', 'sendOff'],
    hasImported: [false, true],
    plansFitRests: [false, true],
} as const;

export type FlagName = keyof typeof FLAGS;
export type Flags = { [Name in FlagName]: (typeof FLAGS)[Name][number] };

const NAMES = Object.keys(FLAGS) as FlagName[];
const keyOf = (name: FlagName) => `lanenote.${name}`;

/** Any value that is missing or unknown takes its default. */
export function flagsOf(values: Partial<Record<string, unknown>>): Flags {
    const valueOf = (name: FlagName) =>
        FLAGS[name].find((value) => String(value) === String(values[name])) ?? FLAGS[name][0];
    return Object.fromEntries(NAMES.map((name) => [name, valueOf(name)])) as Flags;
}

export async function loadFlags(store: KeyValueStore): Promise<Flags> {
    const stored = await Promise.all(NAMES.map(async (name) => [name, await store.getItem(keyOf(name))]));
    return flagsOf(Object.fromEntries(stored));
}

export async function saveFlags(store: KeyValueStore, flags: Partial<Flags>): Promise<void> {
    for (const name of NAMES) if (name in flags) await store.setItem(keyOf(name), String(flags[name]));
}

export async function forgetFlags(store: KeyValueStore): Promise<void> {
    for (const name of NAMES) await store.removeItem(keyOf(name));
}
