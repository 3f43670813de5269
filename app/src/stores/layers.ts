import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What is drawn over a modal's own content, by id, topmost last. */
export type Layers = StoreApi<Record<string, ReactNode>>;

export const createLayers = (): Layers => createStore(() => ({}));

export const LayersContext = createContext<Layers | undefined>(undefined);
