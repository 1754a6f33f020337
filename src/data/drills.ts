/** The drills that briefings and plans name. Each has a glossary entry under the same key. */
import type { Drill } from '../models/plan';
import { RACE_STROKES, type RaceStroke } from '../models/swim';

export interface DrillFacts {
    /** As written inside a sentence. */
    name: string;
    strokes: readonly RaceStroke[];
    helps: 'catch' | 'rotation' | 'recovery' | 'balance' | 'length' | 'timing';
}

export const DRILLS: Record<Drill, DrillFacts> = {
    'closed-fists': { name: 'closed fists', strokes: ['free'], helps: 'catch' },
    sculling: { name: 'sculling', strokes: ['free'], helps: 'catch' },
    'single-arm': { name: 'single arm', strokes: ['free', 'back'], helps: 'rotation' },
    'fingertip-drag': { name: 'fingertip drag', strokes: ['free'], helps: 'recovery' },
    'six-one-six': { name: '6-1-6', strokes: ['free'], helps: 'balance' },
    'catch-up': { name: 'catch-up', strokes: ['free'], helps: 'length' },
    'six-kicks-and-switch': { name: 'six kicks and switch', strokes: ['back'], helps: 'balance' },
    'two-kicks-one-pull': { name: 'two kicks one pull', strokes: ['breast'], helps: 'timing' },
    'counted-glide': { name: 'counted glide', strokes: ['breast'], helps: 'length' },
    'three-three-three': { name: '3-3-3', strokes: ['fly'], helps: 'timing' },
    'body-dolphin': { name: 'body dolphin', strokes: ['fly'], helps: 'balance' },
    'swim-golf': { name: 'swim golf', strokes: RACE_STROKES, helps: 'length' },
};
