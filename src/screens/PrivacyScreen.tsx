/** A plain word on privacy. */
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';

export default function PrivacyScreen() {
    return (
        <Screen title="Privacy">
            <Notice
                icon="cellphone"
                ink="accent"
                title="Everything stays on this phone"
                text="Lanenote has no account, server, adverts or analytics. Your scores and briefings are worked out here, and nothing is collected or shared."
            />
            <Notice
                icon="file-outline"
                ink="accent"
                title="From a file, only the swim is kept"
                text="That is its date, pool, laps, lengths, each lap’s average heart rate and the make of the watch. Positions, serial numbers and other sports are not stored."
            />
            <Notice
                icon="sync"
                ink="accent"
                title="Strava, only if you connect it"
                text="Lanenote then reads your swims from Strava when you ask, and sends none to it. The connection is kept in the phone’s secure storage."
            />
            <Notice
                icon="content-save-outline"
                ink="accent"
                title="A backup goes only where you put it"
                text="A backup or an export holds your swims, notes and heart rates, and anyone who has the file can read it. It holds nothing that opens your Strava account."
            />
            <Notice
                icon="trash-can-outline"
                ink="accent"
                title="Deleting means deleting"
                text="Delete all data, in Settings, removes everything from this phone for good, and ends Strava’s access. Files that you saved stay where they are, and an iPhone’s own backup may hold a copy."
            />
        </Screen>
    );
}
