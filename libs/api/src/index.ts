export * from "./ecb/ecbRateSource";
export * from "./webdav/webDavSyncStore";
export type { LogCrypto } from "./webdav/recordLog";
