import type { Attachment } from "../attachments";
import type { Chip } from "../chips";
import type { Entry } from "../entries";
import type { RateSnapshot } from "../rates";

/** The records that sync and are backed up, tombstones included. */
export interface LedgerRecords {
    entries: Entry[];
    chips: Chip[];
    attachments: Attachment[];
    fixedSnapshots: RateSnapshot[];
}

export const EMPTY_RECORDS: LedgerRecords = { entries: [], chips: [], attachments: [], fixedSnapshots: [] };

export const countRecords = ({ entries, chips, attachments, fixedSnapshots }: LedgerRecords): number =>
    entries.length + chips.length + attachments.length + fixedSnapshots.length;
