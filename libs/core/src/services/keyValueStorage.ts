/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    /** Not atomic on iOS. Rejects if pairs is empty. */
    multiSet(pairs: [string, string][]): Promise<void>;
}
