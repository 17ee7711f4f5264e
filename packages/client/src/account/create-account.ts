import { createChat, type Chat } from '../chat/chat';
import { createNight, type Night } from '../night/night';
import { createEventFeed, type EventFeed } from '../notifications/event-feed';
import { createPushRegistration, type RegisterForPush } from '../notifications/push-registration';
import { createPrivacyNotice, type PrivacyNotice } from '../privacy-notice';
import { createSafety, type Safety } from '../safety/create-safety';
import type { AccountCore, Phone, Session } from './core';
import { createCore } from './create-core';

/** All that the phone does for one person, from sign-in until their session closes. */
export interface Account extends AccountCore {
  night: Night;
  safety: Safety;
  chat: Chat;
  events: EventFeed;
  privacyNotice: PrivacyNotice;
  registerForPush: RegisterForPush;
}

export function createAccount(phone: Phone, session: Session): Account {
  const core = createCore(phone, session);
  const night = createNight(core);
  return {
    ...core,
    night,
    safety: createSafety(phone, core, night),
    chat: createChat(core, phone.services.openSocket),
    events: createEventFeed(core),
    privacyNotice: createPrivacyNotice(core),
    registerForPush: createPushRegistration(core),
  };
}
