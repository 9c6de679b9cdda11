import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

export interface RemoteFile {
    name: string;
    bytes: number;
}

const xmlParser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    // The parser limits entity expansions per document, and the names that sync reads contain none.
    processEntities: false,
    isArray: (name) => name === "response" || name === "propstat",
});

const propstatSchema = z.object({ prop: z.object({ getcontentlength: z.string().optional() }).catch({}) });

const multistatusSchema = z.object({
    multistatus: z.object({
        response: z.array(z.object({ href: z.string(), propstat: z.array(propstatSchema).default([]) })),
    }),
});

/** Returns the last path segment and size of each resource of a PROPFIND reply, or null if xml is not such a reply. */
export const parseMultistatus = (xml: string): RemoteFile[] | null => {
    const result = multistatusSchema.safeParse(xmlParser.parse(xml));
    if (!result.success) {
        return null;
    }
    return result.data.multistatus.response.map(({ href, propstat }) => ({
        name: href.slice(href.lastIndexOf("/") + 1),
        bytes: Number(propstat.map(({ prop }) => prop.getcontentlength).find(Boolean) ?? 0),
    }));
};
