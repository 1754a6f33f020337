/** A word on how one block was paced, for its heading among the laps. */
import type { TermKey } from '../../data/glossary';
import type { Tone } from '../../models/briefing';
import type { SwumBlock } from '../../models/session';
import { easeOf, judged } from './likeSwims';
import { gotQuicker, gotSlower, wasHeld } from './pacing';
import { plural } from './setPhrases';
import { likeSwimsIn } from './strands';

interface BlockVerdict {
    /** "Held", or "300s descended" where the block has other swims too. */
    label: string;
    term: TermKey;
    tone: Tone;
}

/** Warm-ups and cool-downs get none. Only the main set can fade, as another may have been meant to ease off. */
export function verdictOf(block: SwumBlock): BlockVerdict | null {
    if (block.part === 'warm-up' || block.part === 'cool-down' || block.shape === 'mixed') return null;
    const [like] = likeSwimsIn([block], easeOf([block]));
    if (!like) return null;
    const key = judged(like, [block]);
    const labelled = (word: string) =>
        key.toldBy === 'nothing' ? word : `${plural(key.distance, key.times.length)} ${word.toLowerCase()}`;

    if (key.pacing === 'quick-first') return { label: 'Quick start', term: 'held', tone: 'note' };
    if (wasHeld(key)) return { label: labelled('Held'), term: 'held', tone: 'strength' };
    if (gotQuicker(key))
        return {
            label: labelled(key.pacing === 'quickened' ? 'Quickened' : 'Descended'),
            term: 'descended',
            tone: 'strength',
        };
    if (!gotSlower(key) || block.part !== 'main') return null;
    return {
        label: labelled('Faded'),
        term: 'faded',
        tone: 'work-on',
    };
}
