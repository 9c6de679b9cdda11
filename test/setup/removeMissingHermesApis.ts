// Node has these APIs and Hermes does not, so code that uses one has to fail in a test.
const MISSING_APIS = [
    [Intl, ["DisplayNames", "ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"]],
    [Intl.NumberFormat.prototype, ["formatToParts"]],
    [Array.prototype, ["toSorted"]],
    [Object, ["groupBy"]],
    [Map, ["groupBy"]],
];

for (const [owner, names] of MISSING_APIS) {
    names.forEach((name) => delete owner[name]);
}
