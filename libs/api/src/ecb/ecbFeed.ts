import {
    BASE_CURRENCY,
    currencySchema,
    type IsoDate,
    type IsoTimestamp,
    positiveDecimalSchema,
    type RateSnapshot,
} from "@gigtally/core";
import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

/** A downloaded feed. Parsing all of the history takes seconds, so a day is parsed only when it is read. */
export interface EcbFeed {
    xml: string;
    fetchedAt: IsoTimestamp;
    /** The offset in xml of each day's time attribute, newest day first. */
    days: { date: IsoDate; offset: number }[];
}

const TIME_ATTRIBUTE = "time=";
const CLOSING_TAG = "</Cube>";
const ISO_DATE_LENGTH = "2024-05-10".length;

const xmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    isArray: (name) => name === "Cube",
});

const daySchema = z.object({
    Cube: z.tuple([
        z.object({
            time: z.iso.date(),
            Cube: z.array(z.object({ currency: currencySchema, rate: positiveDecimalSchema })).min(1),
        }),
    ]),
});

/** Throws if xml is truncated, is not an ECB feed or has no days. */
export const indexFeed = (xml: string, fetchedAt: IsoTimestamp): EcbFeed => {
    if (!xml.trimEnd().endsWith("</gesmes:Envelope>")) {
        throw new Error("xml does not end with </gesmes:Envelope>");
    }
    const days: EcbFeed["days"] = [];
    for (let offset = xml.indexOf(TIME_ATTRIBUTE); offset !== -1; offset = xml.indexOf(TIME_ATTRIBUTE, offset + 1)) {
        const dateOffset = offset + `${TIME_ATTRIBUTE}"`.length;
        days.push({ date: xml.slice(dateOffset, dateOffset + ISO_DATE_LENGTH), offset });
    }
    if (days.length === 0) {
        throw new Error("xml has no Cube element with a time attribute");
    }
    return { xml, fetchedAt, days };
};

/** Throws if the day at offset has no rates, or a rate that is not a positive number. */
const parseDay = ({ xml, fetchedAt }: EcbFeed, offset: number): RateSnapshot => {
    const element = xml.slice(xml.lastIndexOf("<", offset), xml.indexOf(CLOSING_TAG, offset) + CLOSING_TAG.length);
    const [day] = daySchema.parse(xmlParser.parse(element)).Cube;
    const rates = Object.fromEntries(day.Cube.map(({ currency, rate }) => [currency, rate]));
    return { date: day.time, base: BASE_CURRENCY, rates, fetchedAt };
};

export const readNewestSnapshot = (feed: EcbFeed): RateSnapshot => parseDay(feed, feed.xml.indexOf(TIME_ATTRIBUTE));

/** Returns the latest day on or before date, or null if feed starts after date. */
export const readSnapshotForDate = (feed: EcbFeed, date: IsoDate): RateSnapshot | null => {
    const day = feed.days.find((candidate) => candidate.date <= date);
    return day === undefined ? null : parseDay(feed, day.offset);
};
