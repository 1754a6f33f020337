/** The look, in one place: colours, type, space and shape. */
export * from './colors';
export * from './typography';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { small: 8, tile: 12, card: 16, button: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;

/** On a tablet or a desktop, the app is a centred column. */
export const column = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;
