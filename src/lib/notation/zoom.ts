export const MIN_ZOOM = 0.6;
export const MAX_ZOOM = 2;
