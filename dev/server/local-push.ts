import type { PushChannel } from '@ronde/server';

/** The development app polls `/events` for its notifications, so accepting a push is all there is. */
export const localPush: PushChannel = { send: () => Promise.resolve() };
