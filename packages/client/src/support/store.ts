import type { StoreApi } from 'zustand/vanilla';

/** A store as those who don't own it see it. React reads one with zustand's `useStore`. */
export type Readable<State> = Omit<StoreApi<State>, 'setState'>;
