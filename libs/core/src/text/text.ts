/** A flag, or a code point with its combining marks, skin tone, emoji tags and zero-width-joined parts. */
const CHARACTER_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gsu;

/** Counts user-perceived characters. Hermes has no Intl.Segmenter. */
export const countCharacters = (text: string): number => text.match(CHARACTER_PATTERN)?.length ?? 0;

/** Returns a comparison key that ignores case, character width and repeated or surrounding whitespace. */
export const normalizeText = (text: string): string => text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

/** Compares by UTF-16 code unit, which orders ISO dates, timestamps and ids. */
export const compareStrings = (left: string, right: string): number => (left < right ? -1 : left > right ? 1 : 0);
