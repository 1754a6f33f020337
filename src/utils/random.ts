/** Seeded variety: the same seed always gives the same choices. */

/** Gives numbers from 0 up to, and not including, 1. */
export type Random = () => number;

/** Scrambles 32 bits so that near inputs give unrelated outputs. */
export function scramble(bits: number): number {
    let mixed = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return (mixed ^ (mixed >>> 16)) >>> 0;
}

export function seededRandom(seed: number): Random {
    let state = scramble(seed);
    return () => {
        state = (state + 0x9e3779b9) | 0;
        return scramble(state) / 2 ** 32;
    };
}

export function pickOne<T>(choices: readonly T[], random: Random): T {
    const choice = choices[Math.floor(random() * choices.length)];
    if (choice === undefined) throw new RangeError('There is nothing to choose from.');
    return choice;
}

/** Gives each of the choices in turn, from a random one onwards, so that none repeats before it must. */
export function inTurn<T>(choices: readonly T[], random: Random): () => T {
    let next = Math.floor(random() * choices.length);
    return () => choices[next++ % choices.length] as T;
}
