import type { Chip } from "@gigtally/core";
import { createRecordSlice } from "../records/createRecordSlice";

export const chipsSlice = createRecordSlice<Chip>("chips", (records) => records.chips);
