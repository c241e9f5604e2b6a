/** From this width the drawer is permanent, the bottom tabs are gone and lists are tables. */
export const DESKTOP_MIN_WIDTH = 768;
export const DRAWER_WIDTH = 248;
export const FORM_MAX_WIDTH = 680;
export const CONTENT_MAX_WIDTH = 1280;

export const SCREEN_PADDING = 16;
export const DESKTOP_SCREEN_PADDING = 32;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const HEADER_RADIUS = 28;
export const MIN_TOUCH_SIZE = 48;
