export type ImageSource = "camera" | "library";

export interface Images {
    /** Resolves to the URIs of temporary copies, which is an empty array if the user cancels. */
    pickImages(source: ImageSource, maxCount: number): Promise<string[] | "denied">;
    /** Deletes a temporary copy, which still has the original's location data. */
    deletePickedImage(uri: string): void;
    /** Re-encodes the image without metadata, scaled down so that neither side exceeds maxPixels. */
    encodeJpeg(uri: string, maxPixels: number): Promise<Uint8Array>;
}
