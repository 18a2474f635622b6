/** `path` is relative to `libraryDirectory`. */
export const STARTER_FILES: { path: string; moduleId: number }[] = [];
