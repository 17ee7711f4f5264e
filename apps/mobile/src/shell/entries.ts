import { hasRole } from '@ronde/rules';
import { useTranslation } from 'react-i18next';
import { useMe } from '../runtime';
import { DESTINATIONS, GROUPS, type Destination, type DestinationName } from './navigation';

export interface Entry extends Destination {
  name: DestinationName;
  path: string;
  label: string;
}

interface EntryGroup {
  /** A cleaner's few screens need no headings. */
  title?: string;
  entries: Entry[];
}

/** Takes a path, or a route's name within its layout. */
export function destinationOf(path: string): DestinationName | undefined {
  const name = path.split('/').find(Boolean) ?? '';
  return Object.hasOwn(DESTINATIONS, name) ? (name as DestinationName) : undefined;
}

/** The screens that this person's role and their organisation's modules allow. */
export function useEntries(): Entry[] {
  const { t } = useTranslation();
  const { user, organisation } = useMe();
  const labelOf = (name: DestinationName): string =>
    name === 'home' && user.role !== 'employee' ? t('shell.myShift') : t(`navigation.${name}`);
  return (Object.entries(DESTINATIONS) as [DestinationName, Destination][])
    .filter(([, { role }]) => hasRole(user.role, role))
    .filter(([, { module }]) => !module || organisation.enabledModules.includes(module))
    .map(([name, destination]) => ({
      ...destination,
      name,
      path: `/${name}`,
      label: labelOf(name),
    }));
}

export function useMenus(): { tabs: Entry[]; more: EntryGroup[]; sidebar: EntryGroup[] } {
  const { t } = useTranslation();
  const entries = useEntries();
  const isCleaner = useMe().user.role === 'employee';

  function grouped(listed: Entry[]): EntryGroup[] {
    if (isCleaner) return [{ entries: listed.filter(({ group }) => group) }];
    return GROUPS.map((group) => ({
      title: t(`shell.groups.${group}`),
      entries: listed.filter((entry) => entry.group === group),
    })).filter((group) => group.entries.length > 0);
  }

  // Supervisors and admins may clean too, but their own night is not what they come for.
  const central = entries.filter(({ group }) => isCleaner || group !== 'own');
  const myShift = entries.filter(({ name }) => !isCleaner && name === 'home');
  const tabs = central.filter(({ tab }) => tab);
  return {
    tabs,
    more: grouped(entries.filter((entry) => !tabs.includes(entry))),
    sidebar: grouped([
      ...central,
      ...myShift.map((entry): Entry => ({ ...entry, group: 'tonight' })),
    ]),
  };
}

const useNoCount = (): number => 0;

/** Calls the entry's own hook, so the component that uses it is keyed by the entry's name. */
export function useEntryCount({ useCount = useNoCount }: Entry): number {
  return useCount();
}
