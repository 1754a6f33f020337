/** Deletes everything, once the swimmer has typed the word, and returns to onboarding. */
import DeleteEverything from '../components/backup/DeleteEverything';
import Screen from '../components/common/Screen';

export default function DeleteDataScreen() {
    return (
        <DeleteEverything>
            {(form, button) => (
                <Screen title="Delete all data" footer={button}>
                    {form}
                </Screen>
            )}
        </DeleteEverything>
    );
}
