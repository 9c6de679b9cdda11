/** Converts the data of the shard with key to the next format version. */
export type Migration = (key: string, data: unknown) => unknown;

/** The migration at index i converts format version i + 1 to i + 2. */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerFormatError extends Error {}

const getFormatVersion = (migrations: readonly Migration[]): number => migrations.length + 1;

export const serializeShard = (data: unknown): string =>
    JSON.stringify({ version: getFormatVersion(MIGRATIONS), data });

/** Returns the data of text in the current format. Throws if text is corrupt or newer, or if a migration fails. */
export const parseShard = (key: string, text: string, migrations: readonly Migration[]): unknown => {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    if (!Number.isInteger(version) || version < 1) {
        throw new Error(`shard ${key} has the invalid version ${version}`);
    }
    if (version > getFormatVersion(migrations)) {
        throw new NewerFormatError(`shard ${key} has version ${version}, above ${getFormatVersion(migrations)}`);
    }
    return migrations.slice(version - 1).reduce((migratedData, migrate) => migrate(key, migratedData), data);
};
