import { useStore } from 'zustand';
import type { SessionState } from '../stores/session.ts';
import { useServices } from './useServices.ts';

export const useSession = <T>(select: (session: SessionState) => T): T => useStore(useServices().session, select);
