import { buildChip } from "@gigtally/test/builders";
import { validateChipLabel } from "./chipLabel";

const chips = [
    buildChip({ label: "Video" }),
    buildChip({ label: "Blog", archived: true }),
    buildChip({ label: "Sales", kind: "income_type" }),
];

it.each([
    ["　 ", "blank"],
    ["ｖｉｄｅｏ ", "duplicate"],
    ["blog", "duplicateArchived"],
    ["Sales", null],
    ["動".repeat(41), "tooLong"],
    ["🎬".repeat(40), null],
])("validates the platform label %j as %s", (label, expectedError) => {
    expect(validateChipLabel(label, "platform", chips)).toBe(expectedError);
});
