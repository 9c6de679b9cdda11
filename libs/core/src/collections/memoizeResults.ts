/** Caches every result of computeResult, so it suits only arguments with few distinct values, such as dates. */
export const memoizeResults = <Arguments extends unknown[], Result extends NonNullable<unknown>>(
    computeResult: (...args: Arguments) => Result
): ((...args: Arguments) => Result) => {
    const results = new Map<string, Result>();
    return (...args) => {
        const cacheKey = JSON.stringify(args);
        const result = results.get(cacheKey) ?? computeResult(...args);
        results.set(cacheKey, result);
        return result;
    };
};
