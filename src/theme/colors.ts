/** The palette: dark and flat, with three surfaces and one accent. */
import type { Zone } from '../models/zone';

export const surfaces = {
    page: '#10222B',
    card: '#19313C',
    raised: '#24424F',
    accentTint: '#1E464E',
} as const;

export const inks = {
    text: '#F3FAF8',
    secondary: '#B2C8CE',
    accent: '#45E0D3',
    gold: '#FFCB6B',
    danger: '#FF8F94',
} as const;

export const colors = {
    ...surfaces,
    ...inks,
    line: '#2F5261',
    accentEnd: '#35C3E8',
    accentMuted: '#2F8087',
    goldMuted: '#7A7252',
    onAccent: surfaces.page,
    glow: 'rgba(69, 224, 211, 0.22)',
    scrim: 'rgba(5, 14, 19, 0.72)',
} as const;

export type Ink = keyof typeof inks | 'onAccent';

export const zoneColors: Record<Zone, string> = {
    1: '#8AB0F8',
    2: '#6AD5A4',
    3: '#EBD873',
    4: '#F8AC69',
    5: '#FA8FA0',
};
