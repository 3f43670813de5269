import type { CapabilityState } from '@pleat/core/api/health';
import type { TryOnQuality } from '@pleat/core/api/tryOn';
import { useCapabilities } from './useCapabilities.ts';

/** What this server's try-on gives. `state` is undefined until the server has said. */
export const useTryOnEngine = (): { state: CapabilityState | undefined; quality: TryOnQuality } => {
  const capabilities = useCapabilities();
  return {
    state: capabilities && (capabilities.tryOn ?? 'unavailable'),
    quality: capabilities?.photoTryOn === 'ready' ? 'photo' : 'preview',
  };
};

export const useOffersTryOn = (): boolean => useTryOnEngine().state !== 'unavailable';
