export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 24, xxl: 28, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 680;
/** Below this height the device is a phone in landscape. */
export const SHORT_LAYOUT_MAX_HEIGHT = 500;
export const FORM_MAX_WIDTH = 800;

export const TAB_CAPSULE = { width: 320, height: 64, bottomMargin: 16 } as const;
export const TAB_RAIL_WIDTH = 80;
export const RESUME_BAR = { maxWidth: 560, height: 58, bottomMargin: 8 } as const;

export const PRESS_FEEDBACK = { durationMs: 80, scale: 0.97 } as const;
/** `energyThreshold` ends a spring within 0.15 % of its distance. The default adds 200 ms of invisible movement. */
export const SPRING_CONFIG = { damping: 26, stiffness: 300, mass: 0.9, energyThreshold: 2e-6 } as const;
