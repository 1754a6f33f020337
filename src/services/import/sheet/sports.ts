/** Tells pool swims from the other activities in a sheet that lists them all. */
import type { Row } from '../csv/table';
import type { MatchedCells } from './matchedCells';

const SWIM =
    /swim|pool|schwimm|nata[tcç]|piscin|nuoto|zwem|^sim(ning|bass)|sv[øö]mm|uinti|pływa|plaván|плаван|бассейн|泳|スイム|수영/i;

const OPEN_WATER =
    /open[ _-]?water|\bows?\b|lake|\bsea\b|ocean|river|wild|swim[ _-]?run|frei(ge)?w[aä]sser|eaux? libre|abiertas|abertas|acque libere|öppet|åbent|åpent|avovesi|otwart|открыт|公开水域|开放水域|オープン/i;

const OTHER_SPORT =
    /run|jog|ride|bik|cycl|walk|hik|gym|yoga|strength|weight|\brow|ski|lauf|rad|course|vélo|carrera|cicl|corsa|corrida|fiets|löp/i;

export const isPoolSport = (name: string) => SWIM.test(name) && !OPEN_WATER.test(name);

/** As opposed to kinds of set, such as "swim, kick, pull". */
export function areSports(names: readonly string[]): boolean {
    return names.some((name) => OPEN_WATER.test(name) || OTHER_SPORT.test(name));
}

/** A row that names no sport is left to show what it is. */
export function isOtherSport(row: Row, cells: MatchedCells): boolean {
    const sport = cells.text(row, 'sport');
    return sport !== '' && !(cells.match.poolSports?.includes(sport) ?? isPoolSport(sport));
}
