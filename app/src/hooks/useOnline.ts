import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const isOnline = (): boolean => onlineManager.isOnline();

/** Whether Pleat's server can be reached. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, isOnline);
