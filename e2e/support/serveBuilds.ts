/** Builds and serves both entries before the browser tests, and tells them the addresses. */
import { serveBuild } from '../../scripts/webBuild';

export default async function serveBuilds() {
    const app = await serveBuild('app');
    const dev = await serveBuild('dev');
    process.env.APP_URL = app.url;
    process.env.DEV_URL = dev.url;
    return () => {
        app.stop();
        dev.stop();
    };
}
