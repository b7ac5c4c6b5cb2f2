import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const WEBDAV_SERVER_NAMES = ['apache2', 'rclone'] as const;
export const WEBDAV_LOGIN = { username: 'listener', password: 'pässword:夜' };

const HOST = '127.0.0.1';
const NOBODY_ID = 65_534;
const START_ATTEMPT_COUNT = 600;
const APACHE_MODULE_DIRECTORY = process.env.APACHE_MODULE_DIRECTORY ?? '/usr/lib/apache2/modules';
const APACHE_MODULES = [
    'mpm_event',
    'auth_basic',
    'authn_core',
    'authn_file',
    'authz_core',
    'authz_user',
    'dav',
    'dav_fs',
    'dir',
];

export interface WebDavServer {
    url: string;
    stopServer(): Promise<void>;
}

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, HOST);
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

function configureApache(root: string, port: number): string[] {
    const passwordHash = createHash('sha1').update(WEBDAV_LOGIN.password).digest('base64');
    const configuration = `
        ${APACHE_MODULES.map((name) => `LoadModule ${name}_module "${APACHE_MODULE_DIRECTORY}/mod_${name}.so"`).join('\n')}
        ServerName localhost
        Listen ${HOST}:${port}
        PidFile httpd.pid
        ErrorLog error.log
        DefaultRuntimeDir .
        DavLockDB locks
        DocumentRoot files
        <Location />
            Dav On
            AuthType Basic
            AuthName Starling
            AuthUserFile users
            Require valid-user
        </Location>`;
    writeFileSync(path.join(root, 'users'), `${WEBDAV_LOGIN.username}:{SHA}${passwordHash}\n`);
    writeFileSync(path.join(root, 'httpd.conf'), configuration);
    return ['-d', root, '-f', 'httpd.conf', '-D', 'FOREGROUND'];
}

function configureRclone(root: string, port: number): string[] {
    return [
        ...['serve', 'webdav', path.join(root, 'files'), '--addr', `${HOST}:${port}`],
        ...['--user', WEBDAV_LOGIN.username, '--pass', WEBDAV_LOGIN.password],
        ...['--config', path.join(root, 'rclone.conf'), '--cache-dir', root],
    ];
}

async function waitForResponse(url: string, isRunning: () => boolean): Promise<boolean> {
    for (let attempt = 0; attempt < START_ATTEMPT_COUNT && isRunning(); attempt++) {
        if (await fetch(url, { method: 'HEAD' }).catch(() => null)) {
            return true;
        }
        await sleep(100);
    }
    return false;
}

/** Starts a real server from PATH on a free loopback port, with an empty directory and `WEBDAV_LOGIN`. */
export async function startWebDavServer(name: (typeof WEBDAV_SERVER_NAMES)[number]): Promise<WebDavServer> {
    const root = mkdtempSync(path.join(tmpdir(), `starling-${name}-`));
    mkdirSync(path.join(root, 'files'));
    // Apache refuses to serve as root.
    const userId = name === 'apache2' && process.getuid?.() === 0 ? NOBODY_ID : undefined;
    if (userId !== undefined) {
        [root, path.join(root, 'files')].forEach((directory) => chownSync(directory, userId, userId));
    }

    const port = await findFreePort();
    const args = name === 'apache2' ? configureApache(root, port) : configureRclone(root, port);
    const env = { ...process.env, PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };
    const child = spawn(name, args, { env, uid: userId, gid: userId, stdio: ['ignore', 'ignore', 'pipe'] });
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));
    await once(child, 'spawn');
    const exit = once(child, 'exit');

    async function stopServer(): Promise<void> {
        child.kill();
        await exit;
        rmSync(root, { recursive: true, force: true });
    }

    const url = `http://${HOST}:${port}/`;
    if (!(await waitForResponse(url, () => child.exitCode === null))) {
        await stopServer();
        throw new Error(`${name} did not start on port ${port}: ${errorOutput}`);
    }
    return { url, stopServer };
}
