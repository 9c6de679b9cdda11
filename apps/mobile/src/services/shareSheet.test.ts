import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { shareSheet } from "./shareSheet";

jest.mock("expo-sharing");

it("shares text as the message", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

    await shareSheet.shareText("Hello");

    expect(share).toHaveBeenCalledWith({ message: "Hello" });
});

it("shares a file with its MIME type", async () => {
    await shareSheet.shareFile("file:///a.csv", "text/csv");

    expect(shareAsync).toHaveBeenCalledWith("file:///a.csv", { mimeType: "text/csv" });
});
