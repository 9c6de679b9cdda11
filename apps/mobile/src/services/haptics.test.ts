import { impactAsync, selectionAsync } from "expo-haptics";
import { haptics } from "./haptics";

jest.mock("expo-haptics");

it("plays a medium impact", () => {
    haptics.playImpactFeedback();

    expect(impactAsync).toHaveBeenCalledWith("medium");
});

it("plays selection feedback", () => {
    haptics.playSelectionFeedback();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
});
