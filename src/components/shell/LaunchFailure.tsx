/** Says why the log can't be opened, with the ways on: another try, or deleting everything. */
import { useState } from 'react';
import { Platform } from 'react-native';
import { Refusal } from '../../models/errors';
import DeleteEverything from '../backup/DeleteEverything';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Page from '../common/Page';
import Sheet from '../common/Sheet';

const isBrowser = Platform.OS === 'web';

/** A browser lets one page at a time hold the file. */
const isHeldElsewhere = (error: Error) => /NoModificationAllowed|Invalid VFS state/.test(error.message);

function explain(error: Error): string {
    if (error instanceof Refusal) return error.message;
    return isHeldElsewhere(error)
        ? 'Lanenote may be open in another tab, or still finishing a save. Close any other tab, then reload. Nothing has been deleted.'
        : 'Their storage couldn’t be read. Check that there is some free space, then try again. Nothing has been deleted.';
}

export default function LaunchFailure({ error, onRetry }: { error: Error; onRetry(): unknown }) {
    const [isDeleting, setDeleting] = useState(false);
    const retry = isBrowser ? () => location.reload() : onRetry;
    return (
        <Page>
            <EmptyState
                icon="database-alert-outline"
                ink="gold"
                title="Your swims can’t be opened"
                text={explain(error)}
            >
                <Button label={isBrowser ? 'Reload' : 'Try again'} onPress={retry} />
                {!isHeldElsewhere(error) && (
                    <Button
                        compact
                        look="dangerLink"
                        label="Delete all data"
                        onPress={() => setDeleting(true)}
                    />
                )}
            </EmptyState>
            {isDeleting && (
                <Sheet title="Delete all data" onClose={() => setDeleting(false)}>
                    <DeleteEverything onDeleted={onRetry}>
                        {(form, button) => (
                            <>
                                {form}
                                {button}
                            </>
                        )}
                    </DeleteEverything>
                </Sheet>
            )}
        </Page>
    );
}
