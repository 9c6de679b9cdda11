import { z } from "zod";

/** The message of each issue that the schema reports. */
export type CredentialsError = "serverUrlInvalid" | "serverUrlNotHttps" | "userNameRequired" | "passwordRequired";

/** Requires a host, and refuses a password, query or fragment inside the address. */
const SERVER_URL_PATTERN = /^[a-z]+:\/\/[^\s/@?#]+(\/[^?#]*)?$/i;

const serverUrlSchema = z
    .string()
    .normalize("NFKC")
    .trim()
    .transform((text) => (text.includes("://") ? text : `https://${text}`))
    .pipe(
        z
            .url("serverUrlInvalid" satisfies CredentialsError)
            .regex(SERVER_URL_PATTERN, "serverUrlInvalid" satisfies CredentialsError)
            .regex(/^https:/i, "serverUrlNotHttps" satisfies CredentialsError)
    )
    // iOS drops the Authorization header on the redirect that a collection URL without "/" causes.
    .transform((url) => new URL(url).href.replace(/\/*$/, "/"));

export const syncCredentialsSchema = z.object({
    serverUrl: serverUrlSchema,
    userName: z
        .string()
        .trim()
        .min(1, "userNameRequired" satisfies CredentialsError),
    password: z.string().min(1, "passwordRequired" satisfies CredentialsError),
});

export type SyncCredentials = z.infer<typeof syncCredentialsSchema>;
