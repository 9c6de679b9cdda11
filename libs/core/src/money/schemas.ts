import { z } from "zod";

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** A plain decimal string with at least one non-zero digit. */
export const positiveDecimalSchema = z.string().regex(/^(?=.*[1-9])\d+(\.\d+)?$/);
