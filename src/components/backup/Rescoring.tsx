/** A whole page of progress, while every swim is analysed again. */
import EmptyState from '../common/EmptyState';
import KeepAwake from '../common/KeepAwake';
import Page from '../common/Page';
import ProgressBar from '../common/ProgressBar';

export default function Rescoring({ shareDone }: { shareDone: number }) {
    return (
        <Page>
            <KeepAwake />
            <EmptyState icon="swim" title="Bringing your scores up to date" text="This is needed only once.">
                <ProgressBar label="Swims scored" share={shareDone} />
            </EmptyState>
        </Page>
    );
}
