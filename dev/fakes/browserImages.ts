import type { Images } from "@gigtally/core";
import type { FakeModes } from "./fakeModes";

const chooseFiles = (): Promise<string[]> =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), {
            type: "file",
            accept: "image/*",
            multiple: true,
        });
        input.addEventListener("cancel", () => resolve([]));
        input.addEventListener("change", () =>
            resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)))
        );
        input.click();
    });

/** Uses a file chooser for both the camera and the library, and a canvas to encode. */
export const browserImages: Images & FakeModes<"succeed" | "denied"> = {
    modes: ["succeed", "denied"],
    mode: "succeed",
    pickImages: async () => (browserImages.mode === "denied" ? "denied" : chooseFiles()),
    deletePickedImage: (uri) => URL.revokeObjectURL(uri),
    async encodeJpeg(uri, maxPixels) {
        const image = Object.assign(new Image(), { src: uri });
        await image.decode();
        const scale = Math.min(1, maxPixels / Math.max(image.width, image.height));
        const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
        canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
        const blob = await canvas.convertToBlob({ type: "image/jpeg" });
        return new Uint8Array(await blob.arrayBuffer());
    },
};
