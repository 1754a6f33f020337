/** Tells pool swims from the other activities in a sheet that lists them all. */
import { parseStroke } from '../csv/strokeNames';
import { mostly, type Row } from '../csv/table';
import type { MatchedCells } from './matchedCells';

const SWIM =
    /swim|pool|^(masters|squad|lido)$|schwimm|nata[tcç]|piscin|nuoto|zwem|^sim(ning|bass)|sv[øö]mm|uinti|pływa|plaván|плаван|бассейн|泳|スイム|수영/i;

const OPEN_WATER =
    /open[ _-]?water|\bows?\b|\b(lake|sea|ocean|river|wild)(\b|_|swim)|swim[ _-]?run|frei(ge)?w[aä]sser|eaux? libre|abiertas|abert[ao]|\bmar\b|\bmer\b|acque libere|öppet|åbent|åpent|avovesi|otwart|открыт|公开水域|开放水域|オープン/i;

const OTHER_SPORT =
    /run(ning)?$|jog|ride$|bik|cycl|walk|hik|^(gym|yoga|strength|weight)|\brow|\bski(ing)?$|lauf|\brad|course à|vélo|carrera|cicl|corsa|corrida|fiets|löp/i;

export const isPoolSport = (name: string) => SWIM.test(name) && !OPEN_WATER.test(name);

/** As opposed to kinds of set, such as "swim, kick, pull", or the names of sessions. */
export function areSports(names: readonly string[], heading: string): boolean {
    const isElsewhere = (name: string) => OPEN_WATER.test(name) || OTHER_SPORT.test(name);
    if (!names.some(isPoolSport)) return mostly(names, isElsewhere);
    return (
        names.some(isElsewhere) ||
        (/sport|a[ck]tivi/.test(heading) && !names.some((name) => !isPoolSport(name) && parseStroke(name)))
    );
}

/** A diary of swims may say where each was, under any heading. */
export function openWaterIn({ cells }: Row): string | undefined {
    return cells.find((cell) =>
        /^(open[ _-]?water( swim(ming)?)?|ows?|lake|sea|ocean|river|freiwasser|eau libre)$/i.test(cell),
    );
}

/** A row that names no sport is left to show what it is. */
export function isOtherSport(row: Row, cells: MatchedCells): boolean {
    const sport = cells.text(row, 'sport');
    return sport !== '' && !(cells.match.poolSports?.includes(sport) ?? isPoolSport(sport));
}
