import { digestStringAsync } from "expo-crypto";
import { logCrypto } from "./logCrypto";

jest.mock("expo-crypto");

it("hashes text with SHA-256", async () => {
    await logCrypto.computeSha256("text");

    expect(digestStringAsync).toHaveBeenCalledWith("SHA-256", "text");
});
