import type { Images } from "@gigtally/core";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { consumeTemporaryFile, deleteExistingFile } from "./fileStore";

const JPEG_QUALITY = 0.8;

export const images: Images = {
    async pickImages(source, maxCount) {
        // The system photo picker needs no permission.
        if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
            return "denied";
        }
        const result =
            source === "camera"
                ? await launchCameraAsync({ mediaTypes: "images" })
                : await launchImageLibraryAsync({
                      mediaTypes: "images",
                      allowsMultipleSelection: true,
                      selectionLimit: maxCount,
                  });
        return result.assets?.map((asset) => asset.uri) ?? [];
    },
    deletePickedImage: (uri) => deleteExistingFile(new File(uri)),
    async encodeJpeg(uri, maxPixels) {
        const context = ImageManipulator.manipulate(uri);
        const originalImage = await context.renderAsync();
        const { width, height } = originalImage;
        if (Math.max(width, height) > maxPixels) {
            context.resize(width >= height ? { width: maxPixels } : { height: maxPixels });
        }
        const scaledImage = await context.renderAsync();
        try {
            const result = await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
            return await consumeTemporaryFile(result.uri);
        } finally {
            // Native bitmaps would otherwise stay in memory until the next garbage collection.
            [scaledImage, originalImage, context].forEach((sharedObject) => sharedObject.release());
        }
    },
};
