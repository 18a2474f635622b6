import type { CanvasProps } from '@shopify/react-native-skia';
import { type ComponentType, createContext } from 'react';

/** An entry point can provide the component that presents a static picture, in place of Skia's `Canvas`. */
export const StaticSurfaceContext = createContext<{ Surface?: ComponentType<CanvasProps> }>({});
