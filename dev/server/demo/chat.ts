import type { Channel } from '@ronde/contract';
import { MINUTE } from '@ronde/rules';
import { v7 } from 'uuid';
import type { Actor, DemoStep } from './demo';

type Line = [minutesAgo: number, sender: Actor, body: string];

export const chatAmongStaff: DemoStep = async ({ server, now, people }) => {
  const { helene, marcus, josee, rosa, amadou, karim, fabienne, oksana, harpreet } = people;

  async function talk(channel: Channel, lines: Line[]): Promise<void> {
    for (const [minutesAgo, { api }, body] of lines) {
      server.clock.set(now - minutesAgo * MINUTE);
      const { number } = await api.sendMessage({ params: channel, body: { id: v7(), body } });
      await api.markChannelRead({ params: channel, body: { number } });
    }
  }
  const between = (one: Actor, other: Actor): Promise<Channel> =>
    one.api.createChannel({ body: { kind: 'direct', memberIds: [one.id, other.id] } });

  const [wholeTeam] = (await helene.api.listChannels({ query: {} })).items;
  if (!wholeTeam) throw new Error('The demo company has no team channel.');
  await talk(wholeTeam, [
    [1530, helene, 'The clinic has renewed for two years. Thank you, everyone! Merci à tous!'],
    [1512, karim, 'Belle nouvelle!'],
    [1504, rosa, 'Well done, team.'],
    [140, marcus, 'Freezing rain is coming. Please put the long mats out at every entrance.'],
    [95, oksana, 'Mats are down at the college.'],
    [41, harpreet, 'Does anyone have a spare battery for the small scrubber?'],
  ]);
  await talk(await between(marcus, rosa), [
    [1450, rosa, 'The door of 304 was locked again.'],
    [1441, marcus, 'I will ask security about it.'],
    [25, marcus, 'Your card opens 304 now. Tell me if it still gives you trouble.'],
  ]);
  await talk(await between(josee, amadou), [
    [70, josee, 'J’ai laissé deux bidons de neutralisant au quai de chargement.'],
  ]);
  const memberIds = [marcus, karim, fabienne].map(({ id }) => id);
  await talk(
    await josee.api.createChannel({ body: { kind: 'team', title: 'Clinique du Parc', memberIds } }),
    [
      [180, josee, 'La salle de radiographie est fermée pour entretien jusqu’à lundi.'],
      [172, fabienne, 'C’est noté, merci.'],
    ],
  );
};
