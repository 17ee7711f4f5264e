import {
  retention,
  type AuditDetail,
  type AuditField,
  type AuditValue,
  type ImportKind,
} from '@ronde/contract';
import type {
  FloorCovering,
  Language,
  Module,
  Mount,
  Role,
  RolloutStatus,
  RuleType,
} from '@ronde/rules';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { usePeriodText } from '../retention/queries';

/** A detail as a label and its value, which for a change reads "before → after". */
export function useDetailText(): (detail: AuditDetail) => { label: string; value: string } {
  const { t } = useTranslation();
  const { date, dateTime, duration, percent, phone, weekday } = useFormat();
  const periodText = usePeriodText();
  const role = (value: Role): string => t(`vocabulary.role.${value}`);

  // The server gives each field its own type of value, so each function names the one it takes.
  const spellers: Partial<Record<AuditField, (value: never) => string>> = {
    role,
    notifyRoles: role,
    phone,
    language: (value: Language) => t(`vocabulary.language.${value}`),
    floorCovering: (value: FloorCovering) => t(`vocabulary.covering.${value}`),
    rolloutStatus: (value: RolloutStatus) => t(`vocabulary.rollout.${value}`),
    mountedOn: (value: Mount) => t(`vocabulary.mount.${value}`),
    enabledModules: (value: Module) => t(`vocabulary.module.${value}`),
    rule: (value: RuleType) => t(`alerts.kind.${value}`),
    table: (value: ImportKind) => t(`imports.kind.${value}`),
    format: (value: string) => value.toUpperCase(),
    date,
    from: date,
    to: date,
    startAt: dateTime,
    endAt: dateTime,
    weekdays: (value: number) => weekday(value, 'short'),
    firstWeekday: (value: number) => weekday(value, 'long'),
    expectedMinutes: duration,
    breakMinutes: duration,
    inactivityMinutes: duration,
    paidBreakMinutes: duration,
    threshold: duration,
    overtimeAfterHours: (hours: number) => duration(hours * 60),
    compliance: percent,
    onTime: percent,
    verified: percent,
    timeTolerance: percent,
  };

  function spell(field: AuditField, value: AuditValue): string {
    if (field in retention.shape) return periodText(value as number | null);
    if (value === null) return '—';
    if (Array.isArray(value)) return value.map((item) => spell(field, item)).join(', ') || '—';
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    return spellers[field]?.(value as never) ?? String(value);
  }

  return ({ field, before, value }) => ({
    label: t(`audit.fields.${field}`),
    value: (before === undefined ? [value] : [before, value])
      .map((each) => spell(field, each))
      .join(' → '),
  });
}
