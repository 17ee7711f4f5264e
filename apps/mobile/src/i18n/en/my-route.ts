import { TERMS } from '@ronde/contract';

export const myRoute = {
  progress: 'Route progress',
  stopsVisited: 'stops visited',
  finished: 'Route finished',
  coveringFor: 'Covering for {{name}}',
  next: 'Next room',
  tryAgain: 'Worth another try',
  stop: 'Stop {{order}}',
  removedRoom: 'Deleted room',
  state: {
    pending: 'Pending',
    visited: 'Visited',
    late: 'Late',
    not_in_service: 'Not in service',
  },
  overdue: 'Overdue',
  dueBy: 'Due by {{time}}',
  cantClean: "Can't clean",
  reason: TERMS.en.skipReason,
  skipped: {
    locked: 'Not cleaned: locked',
    occupied: 'Not cleaned: occupied',
    other: 'Not cleaned',
  },
  skipSaved: 'Room {{room}} noted as not cleaned',
  none: 'No route today',
  noneHint: 'You can still scan any room. If you expected a route, ask your supervisor.',
  notDownloaded: 'Your rooms are not on this phone yet',
  notDownloadedHint: 'Find signal once. After that, it all works offline.',
};
