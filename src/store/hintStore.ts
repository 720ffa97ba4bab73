import AsyncStorage from '@react-native-async-storage/async-storage';
import { union } from 'es-toolkit';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface HintState {
  dismissedIds: string[];
}

export const useHintStore = create<HintState>()(
  persist((): HintState => ({ dismissedIds: [] }), {
    name: 'hints',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The hint never shows again, not even after a restart. */
export function dismissHint(id: string): void {
  useHintStore.setState(({ dismissedIds }) => ({ dismissedIds: union(dismissedIds, [id]) }));
}
