/** Stops a line from breaking between a figure and its unit or stroke, or inside "6 × 200" and "on 2:40". */
const NO_BREAK_SPACE = '\u00A0';
const TOGETHER =
    /\d × |≈ |\d (?=\/100|(?:m|yd|s|h|min|bpm|free|back|breast|fly|IM|mixed|kick|drill|pull|easy)\b)|\bper (?=100)|\b(?:on|rest) (?=\d+:)/g;

export function keepTogether(text: string): string {
    return text.replace(TOGETHER, (words) => words.replaceAll(' ', NO_BREAK_SPACE));
}
