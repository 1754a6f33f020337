/** Uses the app as a swimmer would: by what is on the screen. */
import type { Locator, Page } from '@playwright/test';

export interface PickedFile {
    name: string;
    content: string | Uint8Array;
}

/** The keys for each cell of a row, in the order in which Next visits them. */
export type RowKeys = readonly [reps: string, lengths: string, time: string, strokes?: string, rest?: string];

type Name = string | RegExp;

/** A sheet that has been closed takes a moment to slide away. */
const NOT_CLOSING = ':not([role=dialog][aria-hidden=true] *)';

export class Swimmer {
    constructor(readonly page: Page) {}

    private byRole(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
        return this.page.getByRole(role, { name, exact: true });
    }

    button = (name: Name) => this.byRole('button', name);
    choice = (name: Name) => this.byRole('radio', name);
    picture = (name: Name) => this.byRole('img', name);
    field = (name: Name) =>
        this.page.getByLabel(name, { exact: true }).and(this.page.locator(`input${NOT_CLOSING}`));
    text = (text: Name) =>
        this.page.getByText(text).and(this.page.locator(NOT_CLOSING)).filter({ visible: true });

    /** A metric's tile, by the glossary term that its "?" opens. */
    tile = (term: string) => this.button(`About ${term}`).first().locator('../..');
    workoutRows = () => this.button(/^Swim Score \d+/);

    async tap(...names: Name[]): Promise<void> {
        for (const name of names) await this.button(name).click();
    }

    choose = (name: Name) => this.choice(name).click();
    openTab = (name: string) => this.byRole('tab', name).click();

    async backToTab(name: string): Promise<void> {
        await this.tap('Back');
        await this.openTab(name);
    }

    /** Waits until nothing is loading or moving. */
    async settle(): Promise<void> {
        await this.byRole('progressbar', 'Loading').first().waitFor({ state: 'hidden' });
        let before;
        do {
            before = await this.page.content();
            await this.page.waitForTimeout(150);
        } while (before !== (await this.page.content()));
    }

    async onboard({ pool = '25 m', pace = '' } = {}): Promise<void> {
        await this.choose(new RegExp(`^${pool}`));
        await this.tap('Continue');
        if (pace) await this.field(/^Pace per 100/).fill(pace);
        await this.tap('Get started');
        await this.text('No workouts yet').waitFor();
    }

    async pickFiles(...files: PickedFile[]): Promise<void> {
        const chooser = this.page.waitForEvent('filechooser');
        await this.tap('Choose files');
        await (
            await chooser
        ).setFiles(
            files.map(({ name, content }) => ({
                name,
                mimeType: 'application/octet-stream',
                buffer: Buffer.from(content),
            })),
        );
    }

    /** From Home to the preview. */
    async preview(...files: PickedFile[]): Promise<void> {
        await this.tap('Import');
        await this.pickFiles(...files);
    }

    /** Saves one swim, and waits for its score. */
    async save(): Promise<void> {
        await this.tap('Save workout');
        await this.button('Edit').waitFor();
    }

    async keyRows(...rows: RowKeys[]): Promise<void> {
        for (const [index, cells] of rows.entries()) {
            if (index > 0) await this.tap('Add set');
            await this.tap(...cells.flatMap((keys = '', cell) => [...(cell > 0 ? ['Next'] : []), ...keys]));
        }
    }

    /** From Home to the saved swim's score. One long lap is asked about, and was non-stop. */
    async logSwim(...rows: RowKeys[]): Promise<void> {
        await this.tap('Log manually');
        if (!(await this.choice('Sets').isChecked())) await this.choose('Sets');
        await this.keyRows(...rows);
        await this.tap('Save workout');
        await this.button('Edit').or(this.button('Non-stop')).waitFor();
        if (await this.button('Non-stop').isVisible()) await this.tap('Non-stop');
        await this.button('Edit').waitFor();
    }

    /** The same for a distance and a time, with rests. */
    async logTotal(distance: string, time: string): Promise<void> {
        await this.tap('Log manually');
        await this.choose('Just the total');
        await this.tap(...distance, 'Next', ...time);
        await this.save();
    }
}
