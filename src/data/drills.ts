/** The drills that briefings and plans name. Each has a glossary entry under the same key. */
import type { Drill } from '../models/focusSet';
import { RACE_STROKES, type RaceStroke } from '../models/swim';

interface DrillFacts {
    /** As written inside a sentence. */
    name: string;
    strokes: readonly RaceStroke[];
    /** The one thing to think about. */
    cue: string;
    lengthensStroke?: boolean;
}

export const DRILLS: Record<Drill, DrillFacts> = {
    'closed-fists': { name: 'closed fists', strokes: ['free'], cue: 'Press back with your forearm' },
    sculling: { name: 'sculling', strokes: ['free'], cue: 'Keep steady pressure on your palms' },
    'single-arm': { name: 'single arm', strokes: ['free', 'back'], cue: 'Roll fully to both sides' },
    'fingertip-drag': { name: 'fingertip drag', strokes: ['free'], cue: 'Lead with a high, loose elbow' },
    'six-one-six': { name: '6-1-6', strokes: ['free'], cue: 'Stay long on your side', lengthensStroke: true },
    'catch-up': {
        name: 'catch-up',
        strokes: ['free'],
        cue: 'Let the front hand wait',
        lengthensStroke: true,
    },
    'six-kicks-and-switch': {
        name: 'six kicks and switch',
        strokes: ['back'],
        cue: 'Keep your head still as you roll',
        lengthensStroke: true,
    },
    'two-kicks-one-pull': {
        name: 'two kicks one pull',
        strokes: ['breast'],
        cue: 'Finish each kick in a streamline',
        lengthensStroke: true,
    },
    'counted-glide': {
        name: 'counted glide',
        strokes: ['breast'],
        cue: 'Count two in every glide',
        lengthensStroke: true,
    },
    'three-three-three': { name: '3-3-3', strokes: ['fly'], cue: 'Keep two kicks to every pull' },
    'body-dolphin': { name: 'body dolphin', strokes: ['fly'], cue: 'Start each wave from your chest' },
    'swim-golf': {
        name: 'swim golf',
        strokes: RACE_STROKES,
        cue: 'Add seconds to strokes, and lower the sum',
        lengthensStroke: true,
    },
};

/** A medley swimmer can use any stroke's drills. */
export function drillsFor(stroke: RaceStroke): Drill[] {
    return (Object.keys(DRILLS) as Drill[]).filter(
        (drill) => stroke === 'im' || DRILLS[drill].strokes.includes(stroke),
    );
}
