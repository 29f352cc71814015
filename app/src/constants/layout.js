export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;

export const RAIL_MIN_WINDOW_WIDTH = 700;
export const SPLIT_MIN_WINDOW_WIDTH = 1000;
export const SHORT_MAX_WINDOW_HEIGHT = 500;
export const TWO_COLUMN_MIN_PANE_WIDTH = 600;

export const RAIL_WIDTH = 88;
export const LIST_PANE_WIDTH = 360;
export const READABLE_WIDTH = 640;
export const DIALOG_WIDTH = 480;
