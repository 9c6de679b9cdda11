import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";

export const startLoopbackServer = async (
    handleRequest: http.RequestListener
): Promise<{ url: string; stopServer(): void }> => {
    const server = http.createServer(handleRequest);
    await once(server.listen(0, "127.0.0.1"), "listening");
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
        stopServer: () => server.close().closeAllConnections(),
    };
};
