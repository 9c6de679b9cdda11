import { buildEntry, NOW } from "@gigtally/test/builders";
import { editRecord } from "./editRecord";

it("sets a timestamp for the changed fields only", () => {
    expect(editRecord(buildEntry(), { notes: "Sent" }, NOW).fieldUpdatedAt).toEqual({ notes: NOW });
});

it("returns the same record if changes is empty", () => {
    const entry = buildEntry();

    expect(editRecord(entry, {}, NOW)).toBe(entry);
});

it("outranks a timestamp from a clock that is 8 days ahead", () => {
    const remoteEntry = editRecord(buildEntry(), { notes: "Remote" }, "2024-05-18T12:00:00.000Z");

    expect(editRecord(remoteEntry, { notes: "Local" }, NOW).fieldUpdatedAt.notes).toBe("2024-05-18T12:00:00.001Z");
});
