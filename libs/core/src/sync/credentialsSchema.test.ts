import { syncCredentialsSchema } from "./credentialsSchema";

const parseServerUrl = (serverUrl) => syncCredentialsSchema.shape.serverUrl.safeParse(serverUrl);

it.each([" cloud.example.com/dav ", "HTTPS://Cloud.Example.com/dav/", "ｈｔｔｐｓ：／／cloud.example.com/dav"])(
    "normalizes the address %j",
    (text) => {
        expect(parseServerUrl(text).data).toBe("https://cloud.example.com/dav/");
    }
);

it.each([
    ["", "serverUrlInvalid"],
    ["my server", "serverUrlInvalid"],
    ["https://name:secret@cloud.example.com/", "serverUrlInvalid"],
    ["http://cloud.example.com/", "serverUrlNotHttps"],
])("rejects the address %j as %s", (text, expectedError) => {
    expect(parseServerUrl(text).error.issues[0].message).toBe(expectedError);
});
