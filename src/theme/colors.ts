/** The two palettes: flat, with three surfaces and one accent. */
import type { Zone } from '../models/zone';

export const SURFACES = ['page', 'card', 'raised', 'accentTint'] as const;
export const TEXT_INKS = ['text', 'secondary', 'accent', 'gold', 'danger'] as const;
export type Ink = (typeof TEXT_INKS)[number] | 'onAccent';

type Decoration = 'line' | 'accentEnd' | 'accentMuted' | 'goldMuted' | 'goldTint' | 'glow' | 'scrim';

export interface Palette extends Record<(typeof SURFACES)[number] | Ink | Decoration, string> {
    scheme: 'dark' | 'light';
    zones: Record<Zone, string>;
}

const dark: Palette = {
    scheme: 'dark',
    page: '#10222B',
    card: '#19313C',
    raised: '#24424F',
    accentTint: '#1E464E',
    text: '#F3FAF8',
    secondary: '#B2C8CE',
    accent: '#45E0D3',
    gold: '#FFCB6B',
    danger: '#FF8F94',
    onAccent: '#10222B',
    line: '#2F5261',
    accentEnd: '#35C3E8',
    accentMuted: '#2F8087',
    goldMuted: '#7A7252',
    goldTint: '#3F4538',
    glow: 'rgba(69, 224, 211, 0.22)',
    scrim: 'rgba(5, 14, 19, 0.72)',
    zones: { 1: '#8AB0F8', 2: '#6AD5A4', 3: '#EBD873', 4: '#F8AC69', 5: '#FA8FA0' },
};

const light: Palette = {
    scheme: 'light',
    page: '#F2F7F8',
    card: '#FFFFFF',
    raised: '#E2EDF0',
    accentTint: '#D9F2EF',
    text: '#10222B',
    secondary: '#47616C',
    accent: '#00716B',
    gold: '#865700',
    danger: '#B3261E',
    onAccent: '#FFFFFF',
    line: '#C5D7DC',
    accentEnd: '#096A8F',
    accentMuted: '#74B3AF',
    goldMuted: '#D9B872',
    goldTint: '#FCEFD2',
    glow: 'rgba(0, 113, 107, 0.2)',
    scrim: 'rgba(16, 34, 43, 0.45)',
    zones: { 1: '#2F5FC0', 2: '#157046', 3: '#756100', 4: '#A04C00', 5: '#B53049' },
};

export const PALETTES = { dark, light };
