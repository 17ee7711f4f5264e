import { hasRole, type Module } from '@ronde/rules';
import type { Caller } from './context';
import type { OrganisationRow } from './db/tables/accounts';

export function hasModule({ settings }: OrganisationRow, module: Module): boolean {
  return settings.enabledModules.includes(module);
}

/** True of admins too. */
export function supervises({ role }: Caller): boolean {
  return hasRole(role, 'supervisor');
}

export function seesWorkOf(caller: Caller, userId: string): boolean {
  return supervises(caller) || userId === caller.userId;
}

/** Whose work a list shows: an employee's own, or whoever a supervisor asks for, if anyone. */
export function visibleUserId(caller: Caller, asked?: string): string | undefined {
  return supervises(caller) ? asked : caller.userId;
}
