/** Exports an entry for the browser, unless its last export is still current, and serves it on loopback. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

export const ROOT = join(__dirname, '..');

const PROJECTS = { app: ROOT, dev: join(ROOT, 'dev') };
const SOURCES = [
    'src',
    'dev',
    'assets',
    'App.tsx',
    'index.ts',
    'app.json',
    'metro.base.js',
    'package-lock.json',
];

function filesUnder(path: string): string[] {
    if (!statSync(path).isDirectory()) return [path];
    const names = readdirSync(path).filter((name) => !/^\.|^node_modules$|^__tests__$/.test(name));
    return names.flatMap((name) => filesUnder(join(path, name)));
}

function sourceHash(): string {
    const hash = createHash('sha1');
    for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source))))
        hash.update(file).update(readFileSync(file));
    return hash.digest('hex');
}

/** Run from inside the project: given as an argument, Expo would silently export the root instead. */
export function expoExport(project: string, flags: string[]): void {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
        cwd: project,
        encoding: 'utf8',
    });
}

export async function serveBuild(entry: keyof typeof PROJECTS): Promise<{ url: string; stop(): void }> {
    const folder = join(PROJECTS[entry], '.build', 'web');
    const stamp = join(folder, 'source-hash');
    const hash = sourceHash();
    if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== hash) {
        console.error(`Building the ${entry} entry for the browser`);
        expoExport(PROJECTS[entry], ['--platform', 'web', '--output-dir', folder]);
        writeFileSync(stamp, hash);
    }
    const server = createServer(sirv(folder, { etag: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        stop: () => server.close().closeAllConnections(),
    };
}
