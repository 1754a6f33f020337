/** Guides the swimmer through making their own Strava API application, and takes its id and secret. */
import { useState } from 'react';
import { openAddress } from '../../services/device/openAddress';
import type { Credentials } from '../../services/strava/grant';
import { STRAVA_SITE } from '../../services/strava/http';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Notice from '../common/Notice';
import TextField from '../common/TextField';

export default function ConnectForm({ onConnect }: { onConnect(credentials: Credentials): unknown }) {
    const [clientId, setClientId] = useState('');
    const [clientSecret, setClientSecret] = useState('');
    const [hasTried, setTried] = useState(false);
    const idProblem = /^\d+$/.test(clientId)
        ? null
        : 'The client ID is the number on your API application’s page.';
    const secretProblem = clientSecret ? null : 'Paste the client secret from the same page.';
    const connect = () => {
        setTried(true);
        if (!idProblem && !secretProblem) onConnect({ clientId, clientSecret });
    };
    return (
        <>
            <Notice
                icon="information-outline"
                title="This needs a paid Strava subscription"
                text="Strava requires one for the API application that you make below. Importing a file is free, and gives more: Strava has no strokes, stroke counts or length times."
            />
            <Card>
                <Heading title="1 · Make your own API application" />
                <AppText variant="small" ink="secondary">
                    Any name and website will do. Set the Authorization Callback Domain to localhost.
                </AppText>
                <Button
                    compact
                    look="secondary"
                    icon="open-in-new"
                    label="Open Strava’s API settings"
                    onPress={() => openAddress(`${STRAVA_SITE}/settings/api`)}
                />
            </Card>
            <Card>
                <Heading title="2 · Copy its two codes here" />
                <TextField
                    label="Client ID"
                    inputMode="numeric"
                    value={clientId}
                    onChangeText={(text) => setClientId(text.trim())}
                    problem={hasTried ? idProblem : null}
                />
                <TextField
                    label="Client secret"
                    secureTextEntry
                    autoComplete="off"
                    value={clientSecret}
                    onChangeText={(text) => setClientSecret(text.trim())}
                    hint="Both stay in this phone’s secure storage."
                    problem={hasTried ? secretProblem : null}
                />
            </Card>
            <Card>
                <Heading title="3 · Sign in and agree" />
                <AppText variant="small" ink="secondary">
                    Lanenote reads your list of activities when you sync, keeps only pool swims, and posts
                    nothing. You can disconnect and remove them here at any time.
                </AppText>
                <Button label="Connect" onPress={connect} />
            </Card>
        </>
    );
}
