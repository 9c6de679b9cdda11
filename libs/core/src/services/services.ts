import type { Billing } from "./billing";
import type { Device } from "./device";
import type { FileStore } from "./fileStore";
import type { Haptics } from "./haptics";
import type { Images } from "./images";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Notifications } from "./notifications";
import type { PdfPrinter } from "./pdfPrinter";
import type { RateSource } from "./rateSource";
import type { ShareSheet } from "./shareSheet";
import type { SyncStore } from "./syncStore";

/** All of the app's I/O. An entry point creates one Services object and passes it to App. */
export interface Services {
    device: Device;
    storage: KeyValueStorage;
    /** Permanent files: receipts and the backup. */
    documentFiles: FileStore;
    /** Files that the OS may delete: exports and unsaved receipts. */
    cacheFiles: FileStore;
    rateSource: RateSource;
    syncStore: SyncStore;
    billing: Billing;
    notifications: Notifications;
    images: Images;
    pdfPrinter: PdfPrinter;
    shareSheet: ShareSheet;
    haptics: Haptics;
}
