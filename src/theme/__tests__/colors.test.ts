import { PALETTES, SURFACES, TEXT_INKS } from '../colors';

function luminance(hex) {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.values(PALETTES))('in the $scheme palette', (colors) => {
    const inks = [...TEXT_INKS, 'accentEnd'].map((name) => [name, colors[name]]);

    test.each([...inks, ...Object.entries(colors.zones)])(
        '%s has a contrast of 4.5 on every surface, and under a button’s text',
        (_name, ink) => {
            for (const ground of [...SURFACES, 'onAccent'])
                expect(contrast(ink, colors[ground])).toBeGreaterThanOrEqual(4.5);
        },
    );
});
