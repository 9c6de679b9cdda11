import type { ShareSheet } from "@gigtally/core";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const shareSheet: ShareSheet = {
    async shareText(text) {
        await Share.share({ message: text });
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
