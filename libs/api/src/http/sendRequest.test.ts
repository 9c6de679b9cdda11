import { setTimeout as waitForTimeout } from "node:timers/promises";
import { startLoopbackServer } from "@gigtally/test/loopbackServer";
import { sendRequest } from "./sendRequest";

let server;
afterEach(() => server.stopServer());

const requestText = async (handleRequest, limits) => {
    server = await startLoopbackServer((_request, response) => handleRequest(response));
    return (await sendRequest({ url: server.url }, { idleTimeoutMs: 60_000, maxResponseBytes: 1000, ...limits })).data;
};

it("rejects when the server never answers", async () => {
    await expect(requestText(() => {}, { idleTimeoutMs: 50 })).rejects.toThrow("canceled");
});

it("rejects when the body stalls", async () => {
    await expect(requestText((response) => response.write("a"), { idleTimeoutMs: 50 })).rejects.toThrow("canceled");
});

it("resolves a download that outlasts idleTimeoutMs while data keeps arriving", async () => {
    const writeSlowly = async (response) => {
        for (let index = 0; index < 40; index += 1) {
            response.write("a");
            await waitForTimeout(100);
        }
        response.end();
    };

    await expect(requestText(writeSlowly, { idleTimeoutMs: 3000 })).resolves.toHaveLength(40);
});

it("rejects a body over maxResponseBytes", async () => {
    await expect(requestText((response) => response.end("a".repeat(1001)))).rejects.toThrow(
        /canceled|maxContentLength/
    );
});
