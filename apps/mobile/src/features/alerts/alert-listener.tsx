import type { Alert } from '@ronde/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useMe, useServices } from '../../runtime';
import { useEvents } from '../notifications/queries';
import { AlertTakeover } from './alert-takeover';
import { ALERT_QUERIES, useOpenSafetyAlerts } from './queries';

/** Covers the screen and sounds for as long as someone else's safety alert is open, oldest first. */
export function AlertListener(): ReactNode {
  const { alarm } = useServices();
  const { user } = useMe();
  const cache = useQueryClient();
  const { data: open = [], dataUpdatedAt } = useOpenSafetyAlerts();
  const [held, setHeld] = useState<Alert>();
  // Closing lasts only until the server next answers, so an alert that is still open comes back.
  const [closedAsOf, setClosedAsOf] = useState<Record<string, number>>({});

  useEvents(({ type }) => {
    if (type !== 'alert') return;
    for (const key of ALERT_QUERIES) void cache.invalidateQueries({ queryKey: [key] });
  });

  const ringing = open.filter(
    ({ id, userId }) => userId !== user.id && closedAsOf[id] !== dataUpdatedAt,
  );
  const sounds = ringing.length > 0;
  useEffect(() => (sounds ? alarm.start() : undefined), [alarm, sounds]);

  const alert = held ? (ringing.find(({ id }) => id === held.id) ?? held) : ringing.at(-1);
  if (!alert) return null;
  return (
    <AlertTakeover
      key={alert.id}
      alert={alert}
      ringing={ringing.includes(alert)}
      othersWaiting={ringing.filter((other) => other !== alert).length}
      onHold={() => setHeld(alert)}
      onClose={() => {
        setHeld(undefined);
        setClosedAsOf({ ...closedAsOf, [alert.id]: dataUpdatedAt });
      }}
    />
  );
}
