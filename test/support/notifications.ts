import { randomUUID } from 'node:crypto';

/** Registers a phone for this actor's pushes. Find them with `server.push.sentTo(token)`. */
export async function registerPhone(actor, token = `ExponentPushToken[${randomUUID()}]`) {
  await actor.api.registerDevice({ body: { token } });
  return token;
}

/** All that this actor was notified of, oldest first. */
export async function eventsOf(actor) {
  return (await actor.api.listEvents({ query: {} })).items;
}
