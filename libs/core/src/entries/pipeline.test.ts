import { buildEntry, NOW, TODAY } from "@gigtally/test/builders";
import { canMoveStatus, moveStatus } from "./pipeline";

it.each([
    ["pitched", "in_progress", true],
    ["pitched", "awaiting", false],
    ["pitched", "paid", true],
    ["paid", "awaiting", true],
    ["paid", "in_progress", false],
    [null, "awaiting", true],
])("decides the move from %s to %s as %s", (fromStatus, toStatus, isAllowed) => {
    expect(canMoveStatus(fromStatus, toStatus)).toBe(isAllowed);
});

it("clears paidDate when status leaves paid", () => {
    expect(moveStatus(buildEntry({ status: "paid" }), { status: "awaiting" }, TODAY, NOW).paidDate).toBeNull();
});

it("throws if paidDate is in the future", () => {
    expect(() => moveStatus(buildEntry(), { status: "paid", paidDate: "2024-05-11" }, TODAY, NOW)).toThrow(
        "paidDate 2024-05-11"
    );
});

it("throws for an expense", () => {
    expect(() => moveStatus(buildEntry({ kind: "expense" }), { status: "awaiting" }, TODAY, NOW)).toThrow("expense");
});
