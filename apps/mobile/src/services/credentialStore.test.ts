import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { credentialStore } from "./credentialStore";

jest.mock("expo-secure-store");

const credentials = { serverUrl: "https://cloud.example.com/", userName: "name", password: "text" };

it("writes credentials to the secure store", async () => {
    await credentialStore.writeCredentials(credentials);

    expect(setItemAsync).toHaveBeenCalledWith("webdav-credentials", JSON.stringify(credentials));
});

it("reads stored credentials", async () => {
    getItemAsync.mockResolvedValue(JSON.stringify(credentials));

    expect(await credentialStore.readCredentials()).toEqual(credentials);
});

it("treats an unreadable value as signed out", async () => {
    getItemAsync.mockRejectedValue(new Error("could not decrypt"));

    expect(await credentialStore.readCredentials()).toBeNull();
});

it("deletes the stored value", async () => {
    await credentialStore.deleteCredentials();

    expect(deleteItemAsync).toHaveBeenCalledWith("webdav-credentials");
});
