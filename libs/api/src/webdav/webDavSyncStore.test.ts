import { buildEntry, buildId, buildRecords, RECEIPT_BYTES } from "@gigtally/test/builders";
import { createTestSyncStore, startWebDavServer } from "@gigtally/test/webDavServer";

let server, syncStore;

beforeEach(async () => {
    server = await startWebDavServer();
    syncStore = createTestSyncStore(server.credentials);
});
afterEach(() => server.stopServer());

const writeLogFiles = async (fileCount) => {
    for (let index = 0; index < fileCount; index += 1) {
        await syncStore.writeRecords(buildRecords({ entries: [buildEntry()] }));
    }
};

describe("connectAccount", () => {
    beforeEach(() => syncStore.disconnectAccount());

    it("saves accepted credentials and reports them without the password", async () => {
        await syncStore.connectAccount(server.credentials);

        expect((await syncStore.getStatus()).account).toEqual({ ...server.credentials, password: undefined });
    });

    it("does not save refused credentials", async () => {
        await expect(syncStore.connectAccount({ ...server.credentials, password: "wrong" })).rejects.toMatchObject({
            reason: "signedOut",
        });

        expect((await syncStore.getStatus()).account).toBeNull();
    });

    it.each([200, 404, 405])("rejects an address that answers PROPFIND with %d", async (status) => {
        server.interceptRequest = () => status;

        await expect(syncStore.connectAccount(server.credentials)).rejects.toMatchObject({ reason: "notWebDav" });
    });
});

it("downloads each log file once", async () => {
    await writeLogFiles(2);
    const reader = createTestSyncStore(server.credentials);

    await reader.readRecords();
    await reader.readRecords();

    expect(server.requests.filter(({ method }) => method === "GET")).toHaveLength(2);
});

it("compacts 51 log files into one", async () => {
    await writeLogFiles(51);

    expect(await server.listLogFiles()).toHaveLength(1);
});

it("deletes nothing if the compacted file cannot be verified", async () => {
    server.interceptRequest = ({ method }) => method === "GET" && 200;

    await writeLogFiles(51);

    expect(await server.listLogFiles()).toHaveLength(52);
});

it("lists again when a compaction deletes files during a read", async () => {
    await writeLogFiles(50);
    server.interceptRequest = async ({ method }) => {
        if (method === "GET") {
            server.interceptRequest = () => undefined;
            await writeLogFiles(1);
        }
    };

    expect((await createTestSyncStore(server.credentials).readRecords()).entries).toHaveLength(51);
});

it("uploads only the viewed bytes of a Uint8Array", async () => {
    const attachmentId = buildId();

    await syncStore.writeAttachmentFile(attachmentId, RECEIPT_BYTES.subarray(1, 3));

    expect(await syncStore.readAttachmentFile(attachmentId)).toEqual(RECEIPT_BYTES.slice(1, 3));
});
