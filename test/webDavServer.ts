import { createHash, randomUUID } from "node:crypto";
import http from "node:http";
import { createWebDavSyncStore } from "@gigtally/api";
import { createWebDavClient } from "@gigtally/api/src/webdav/webDavClient";
import { TEST_LOGIN } from "@gigtally/dev/fakes/fakeSyncStore";
import { v2 as webdav } from "webdav-server";
import { startLoopbackServer } from "./loopbackServer";

const createInMemoryHandler = () => {
    const userManager = new webdav.SimpleUserManager();
    userManager.addUser(TEST_LOGIN.userName, TEST_LOGIN.password, true);
    const server = new webdav.WebDAVServer({
        requireAuthentification: true,
        httpAuthentication: new webdav.HTTPBasicAuthentication(userManager),
    });
    return (request, response) => server.executeRequest(request, response);
};

const createProxyHandler = (port) => (request, response) => {
    const options = { host: "127.0.0.1", port, method: request.method, path: request.url, headers: request.headers };
    request.pipe(http.request(options, (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers))));
};

/**
 * Starts webdav-server with an empty collection. If WEBDAV_TEST_PORT is set, it forwards to the server on that
 * loopback port instead. A request for which interceptRequest resolves to a status is answered with that status.
 */
export const startWebDavServer = async () => {
    const port = process.env.WEBDAV_TEST_PORT;
    const handleRequest = port === undefined ? createInMemoryHandler() : createProxyHandler(port);
    const controls = { requests: [], interceptRequest: () => undefined };
    const { url, stopServer } = await startLoopbackServer(async (request, response) => {
        controls.requests.push({ method: request.method, bytes: Number(request.headers["content-length"] ?? 0) });
        const status = await controls.interceptRequest(request);
        return status ? response.writeHead(status).end() : handleRequest(request, response);
    });
    const collection = `${randomUUID()}/`;
    await createWebDavClient({ serverUrl: url, ...TEST_LOGIN }).writeFile(`${collection}unrelated.txt`, "text");
    const credentials = { serverUrl: url + collection, ...TEST_LOGIN };
    const client = createWebDavClient(credentials);
    const listLogFiles = async () =>
        (await client.listFiles("gigtally-v1/log/")).filter(({ name }) => name.endsWith(".json"));
    return Object.assign(controls, { credentials, client, listLogFiles, stopServer });
};

export const computeSha256 = async (text) => createHash("sha256").update(text).digest("hex");

/** Returns the real WebDAV store with its credentials in memory. */
export const createTestSyncStore = (initialCredentials) => {
    let credentials = initialCredentials;
    const credentialStore = {
        readCredentials: async () => credentials,
        writeCredentials: async (value) => void (credentials = value),
        deleteCredentials: async () => void (credentials = null),
    };
    return createWebDavSyncStore(credentialStore, { createId: randomUUID, computeSha256 });
};
