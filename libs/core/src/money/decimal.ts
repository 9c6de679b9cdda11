import type { BigNumber } from "mathjs";
// The prebuilt bundle creates its functions lazily. The main entry creates all of them at start-up.
import math from "mathjs/lib/browser/math.js";

export type Decimal = BigNumber;

/** Covers 20 integer digits of a total, the 20 decimal places that roundAmount keeps, and guard digits. */
const SIGNIFICANT_DIGITS = 42;

const DecimalConstructor = math.BigNumber.clone({ precision: SIGNIFICANT_DIGITS });

/** Also parses "0x10" and "1e3", so callers validate external text first. */
export const createDecimal = (value: string | number): Decimal => new DecimalConstructor(value);

export const ZERO: Decimal = createDecimal(0);
