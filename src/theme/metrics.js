export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { sm: 12, md: 16, lg: 20, xl: 24, round: 999 };

export const MIN_TOUCH_SIZE = 44;

export const MAX_CONTENT_WIDTH = 640;
