import { colors, inks, surfaces, zoneColors } from '../colors';

function luminance(hex) {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const contrast = (light, dark) => (luminance(light) + 0.05) / (luminance(dark) + 0.05);

test.each(Object.entries({ ...inks, ...zoneColors, accentEnd: colors.accentEnd }))(
    '%s has a contrast of 4.5 on every surface, and under page-coloured text',
    (_name, color) => {
        for (const dark of [...Object.values(surfaces), colors.onAccent])
            expect(contrast(color, dark)).toBeGreaterThanOrEqual(4.5);
    },
);
