import type { Entry } from "@gigtally/core";
import { createRecordSlice } from "../records/createRecordSlice";

export const entriesSlice = createRecordSlice<Entry>("entries", (records) => records.entries);
