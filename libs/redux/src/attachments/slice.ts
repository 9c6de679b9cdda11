import type { Attachment } from "@gigtally/core";
import { createRecordSlice } from "../records/createRecordSlice";

export const attachmentsSlice = createRecordSlice<Attachment>("attachments", (records) => records.attachments);
