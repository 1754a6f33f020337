/** Errors that the app expects, as opposed to faults. */

/** Something that can't be done, with a reason written for the swimmer to read. */
export class Refusal extends Error {
    override name = 'Refusal';
}

/** The swimmer stopped a long piece of work. */
export class Cancelled extends Error {
    override name = 'Cancelled';
}
