import { MODULES } from '@ronde/rules';
import { v7 } from 'uuid';

export const raiseTicket = (person, room, fields) =>
  person.api.createTicket({
    body: { roomId: room.id, title: 'Stained carpet', description: '', ...fields },
  });

export const switchOff = (admin, module) =>
  admin.api.updateOrganisation({
    body: { enabledModules: MODULES.filter((name) => name !== module) },
  });

export const teamChannelOf = async (person) =>
  (await person.api.listChannels({ query: {} })).items.find(({ everyone }) => everyone);

export const directChannel = (from, to) =>
  from.api.createChannel({ body: { kind: 'direct', memberIds: [from.id, to.id] } });

export const say = (person, channel, body, id = v7()) =>
  person.api.sendMessage({ params: channel, body: { id, body } });
