import type { ServerFrame } from '@ronde/contract';
import { HOUR } from '@ronde/rules';
import { hasModule } from '../../access';
import type { Caller, Context } from '../../context';
import { oneAtATime } from '../../one-at-a-time';
import { Problem } from '../../problem';
import { modulesTopic } from '../organisations/service';
import { accessTopic, authenticateSession } from '../sessions/service';
import { channelsTopic } from './channels';
import type { Follower, Hub } from './hub';
import { findChannels } from './queries';

const READY = JSON.stringify({ type: 'ready' } satisfies ServerFrame);

/** Follows a person's channels for as long as they have the right to. Returns the way to stop. */
export function subscribe(ctx: Context, hub: Hub, caller: Caller, follower: Follower): () => void {
  const following = new Map<string, () => void>();
  let stopped = false;

  const { run: review } = oneAtATime(async () => {
    const { organisation } = await authenticateSession(ctx, caller.session.id);
    if (!hasModule(organisation, 'chat')) throw new Problem('module_off');
    const channels = await findChannels(ctx.db, caller);
    if (stopped) return;
    for (const [followed, stop] of following) {
      if (channels.some(({ id }) => id === followed)) continue;
      following.delete(followed);
      stop();
    }
    const joined = channels.filter(({ id }) => !following.has(id));
    for (const channel of joined) following.set(channel.id, hub.follow(channel, follower));
    follower.send(READY);
  }, follower.fail);

  const topics = [
    accessTopic(caller.userId),
    channelsTopic(caller.userId),
    modulesTopic(caller.orgId),
  ];
  const listeners = topics.map((topic) => ctx.listen(topic, review));
  // No signal tells of a session that has simply run out.
  const timer = setInterval(review, HOUR);
  review();

  return () => {
    stopped = true;
    clearInterval(timer);
    [...listeners, ...following.values()].forEach((stop) => stop());
  };
}
