export const SCREEN_PADDING = 16;
export const PANEL_PADDING = 14;
export const MIN_TOUCH_SIZE = 48;
