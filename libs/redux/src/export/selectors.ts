import { convertEntry, type ExportSelection, filterExportEntries } from "@gigtally/core";
import { createSelector } from "@reduxjs/toolkit";
import { selectAttachmentsByEntryId } from "../attachments/selectors";
import { selectEntries } from "../entries/selectors";
import { selectConversionContext } from "../rates/selectors";
import type { RootState } from "../types";

export const selectExportEntries = createSelector(
    [selectEntries, (_state: RootState, selection: ExportSelection) => selection],
    filterExportEntries
);

export const selectExportCounts = createSelector(
    [selectExportEntries, selectConversionContext, selectAttachmentsByEntryId],
    (entries, context, attachmentsByEntryId) => ({
        entryCount: entries.length,
        unconvertedCount: entries.filter((entry) => entry.amountMinor !== null && convertEntry(entry, context) === null)
            .length,
        receiptCount: entries.reduce((count, entry) => count + (attachmentsByEntryId.get(entry.id)?.length ?? 0), 0),
    })
);
