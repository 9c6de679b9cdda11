import { countCharacters, normalizeText } from "./text";

it.each([
    ["", 0],
    ["動画𠮷", 3],
    ["👍🏽", 1],
    ["👨‍👩‍👧", 1],
    ["🇯🇵🇹🇼", 2],
    ["e\u0301", 1],
    ["a\nb", 3],
])("counts %j as %d characters", (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
});

it.each([
    [" ＶＩＤＥＯ ", "video"],
    ["ﾌﾞﾛｸﾞ", "ブログ"],
    ["Ad　 revenue", "ad revenue"],
])("normalizes %j to %j", (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
});
