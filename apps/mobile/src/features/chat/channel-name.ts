import type { Channel } from '@ronde/contract';
import type { TFunction } from 'i18next';

export function channelName(t: TFunction, { everyone, otherName, title }: Channel): string {
  return everyone ? t('chat.wholeTeam') : (otherName ?? title ?? t('chat.team'));
}

/** Says who can read it. */
export function channelAudience(t: TFunction, { everyone, kind, memberIds }: Channel): string {
  if (kind === 'direct') return t('chat.audience.direct');
  return everyone
    ? t('chat.audience.everyone')
    : t('chat.audience.members', { count: memberIds.length });
}
