/** A fake whose behaviour a test or a development command selects by setting mode. */
export interface FakeModes<Mode extends string> {
    modes: readonly Mode[];
    mode: Mode;
}
