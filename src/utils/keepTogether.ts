/** Stops a line from breaking between a figure and its unit, or around the × of a set. */
const NO_BREAK_SPACE = '\u00A0';
const TOGETHER = /\d × |≈ |\d (?=\/100|(?:m|yd|s|h|min|bpm)\b)|\bper (?=100)/g;

export function keepTogether(text: string): string {
    return text.replace(TOGETHER, (words) => words.replaceAll(' ', NO_BREAK_SPACE));
}
