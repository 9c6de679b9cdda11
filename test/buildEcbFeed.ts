import type { RateSnapshot } from "@gigtally/core";

/** Returns a feed in the ECB's format. days is newest first. */
export const buildEcbFeed = (days: readonly Pick<RateSnapshot, "date" | "rates">[]): string => {
    const dayElements = days.map(({ date, rates }) => {
        const rateElements = Object.entries(rates).map(
            ([currency, rate]) => `<Cube currency="${currency}" rate="${rate}"/>`
        );
        return `<Cube time="${date}">${rateElements.join("")}</Cube>`;
    });
    return `<?xml version="1.0" encoding="UTF-8"?><gesmes:Envelope><Cube>${dayElements.join("")}</Cube></gesmes:Envelope>`;
};
