import { Buffer } from "buffer";
import { type SyncCredentials, SyncError, type SyncPauseReason } from "@gigtally/core";
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import { type RequestLimits, sendRequest } from "../http/sendRequest";
import { parseMultistatus, type RemoteFile } from "./multistatus";

export const MAX_FILE_BYTES = 64 * 1024 * 1024;

const REQUEST_LIMITS: RequestLimits = { idleTimeoutMs: 30_000, maxResponseBytes: MAX_FILE_BYTES };
const PROPFIND_BODY =
    '<?xml version="1.0" encoding="utf-8"?><d:propfind xmlns:d="DAV:"><d:prop><d:getcontentlength/></d:prop></d:propfind>';

/** Paths are relative to the server URL, and a directory's path ends with "/". Null means status 404. */
export interface WebDavClient {
    listFiles(directory: string): Promise<RemoteFile[] | null>;
    readText(path: string): Promise<string | null>;
    readBytes(path: string): Promise<Uint8Array | null>;
    /** Creates missing parent directories. */
    writeFile(path: string, content: string | Uint8Array): Promise<void>;
    deleteFile(path: string): Promise<void>;
}

const getFailureReason = (method: string, status: number): SyncPauseReason => {
    if (status === 401 || status === 403) {
        return "signedOut";
    }
    // Some servers answer a PUT on a full disk with 405.
    if (status === 507 || (method === "PUT" && status === 405)) {
        return "storageFull";
    }
    return method === "PROPFIND" && (status < 500 || status === 501) ? "notWebDav" : "failed";
};

/** Returns "a/" and "a/b/" for the path "a/b/c". */
const getParentDirectories = (path: string): string[] =>
    [...path.matchAll(/\//g)].map((match) => path.slice(0, match.index + 1));

export const createWebDavClient = ({ serverUrl, userName, password }: SyncCredentials): WebDavClient => {
    const authorization = `Basic ${Buffer.from(`${userName}:${password}`).toString("base64")}`;

    /** Rejects unless the status is 2xx or one of allowedStatuses. */
    const sendDavRequest = async <Body = string>(
        method: string,
        path: string,
        allowedStatuses: number[],
        config: AxiosRequestConfig = {}
    ): Promise<AxiosResponse<Body>> => {
        const headers = { ...config.headers, Authorization: authorization };
        // The axios error holds the Authorization header, so it is not kept as a cause.
        const response = await sendRequest<Body>(
            { ...config, method, url: serverUrl + path, headers },
            REQUEST_LIMITS
        ).catch(() => {
            throw new SyncError("offline", `${method} "${path}" got no complete response`);
        });
        if (response.status >= 300 && !allowedStatuses.includes(response.status)) {
            throw new SyncError(
                getFailureReason(method, response.status),
                `${method} "${path}" returned status ${response.status}`
            );
        }
        return response;
    };

    return {
        async listFiles(directory) {
            const response = await sendDavRequest("PROPFIND", directory, [404], {
                headers: { Depth: "1", Accept: "application/xml", "Content-Type": "application/xml; charset=utf-8" },
                data: PROPFIND_BODY,
            });
            if (response.status === 404) {
                return null;
            }
            const files = response.status === 207 ? parseMultistatus(response.data) : null;
            if (files === null) {
                throw new SyncError("notWebDav", `PROPFIND "${directory}" returned no multistatus document`);
            }
            return files;
        },
        async readText(path) {
            const response = await sendDavRequest("GET", path, [404]);
            return response.status === 404 ? null : response.data;
        },
        async readBytes(path) {
            const response = await sendDavRequest<ArrayBuffer>("GET", path, [404], { responseType: "arraybuffer" });
            return response.status === 404 ? null : new Uint8Array(response.data);
        },
        async writeFile(path, content) {
            const config = {
                headers: { "Content-Type": "application/octet-stream" },
                // axios sends the whole ArrayBuffer behind a view, so the view is copied.
                data: typeof content === "string" ? content : new Uint8Array(content).buffer,
            };
            const missingParentStatuses = [403, 404, 409];
            const response = await sendDavRequest("PUT", path, missingParentStatuses, config);
            if (missingParentStatuses.includes(response.status)) {
                for (const directory of getParentDirectories(path)) {
                    // 405: the collection exists. 423: another device is creating it.
                    await sendDavRequest("MKCOL", directory, [405, 423]);
                }
                await sendDavRequest("PUT", path, [], config);
            }
        },
        async deleteFile(path) {
            // 423: another device is deleting the same file.
            await sendDavRequest("DELETE", path, [404, 423]);
        },
    };
};
