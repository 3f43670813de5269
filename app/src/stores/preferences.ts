import { type ClosetOrder, closetOrders } from '@pleat/core/closet/order';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const preferencesSchema = z.object({ closetOrder: z.enum(closetOrders).catch('newest') });

/** Choices that belong to this phone rather than to an account, so they are not synced. */
export const usePreferences = create<z.infer<typeof preferencesSchema>>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (saved) => preferencesSchema.parse(saved ?? {}),
  }),
);

export const setClosetOrder = (closetOrder: ClosetOrder): void => void usePreferences.setState({ closetOrder });
