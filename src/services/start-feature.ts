import type { Services } from './services';

/**
 * Connects a feature to the services for the app's lifetime and resolves to the function that disconnects it.
 * The stores are loaded before it runs. The splash screen waits for it, so slow work continues in the background.
 */
export type StartFeature = (services: Services) => Promise<() => void>;
