import { Buffer } from "buffer";

// jszip accepts stream inputs only if a global Buffer exists when it loads, and Hermes has none.
Object.assign(globalThis, { Buffer });
