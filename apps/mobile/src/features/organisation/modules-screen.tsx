import { MODULES, type Module } from '@ronde/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../runtime';
import {
  ChoiceField,
  Columns,
  Screen,
  Section,
  SwitchField,
  Text,
  toggled,
  useAttempt,
  useConfirm,
  type IconName,
} from '../../ui';
import { useUpdateOrganisation } from './queries';

/** Even the simplest keeps the watch over people who work alone. */
const PRESETS = {
  simple: ['inactivity'],
  team: ['inactivity', 'tickets', 'chat', 'replacements'],
  full: MODULES,
} satisfies Record<string, readonly Module[]>;
const PRESET_NAMES = Object.keys(PRESETS) as (keyof typeof PRESETS)[];

const ICONS: Record<Module, IconName> = {
  time: 'clock',
  charts: 'chart-column',
  chat: 'message-square',
  tickets: 'ticket',
  inactivity: 'shield-check',
  replacements: 'arrow-left-right',
};

function areSame(some: readonly Module[], others: readonly Module[]): boolean {
  return MODULES.every((module) => some.includes(module) === others.includes(module));
}

export function ModulesScreen(): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const update = useUpdateOrganisation();
  const saved = useMe().organisation.enabledModules;
  const enabled = (update.isPending && update.variables.enabledModules) || saved;

  function save(modules: readonly Module[]): void {
    void attempt(update.mutateAsync({ enabledModules: [...modules] }), t('common.saved'));
  }

  async function toggle(module: Module): Promise<void> {
    if (module === 'inactivity' && enabled.includes(module)) {
      const agreed = await confirm({
        title: t('organisation.stopWatching'),
        message: t('organisation.stopWatchingEffect'),
        confirmLabel: t('organisation.switchOff'),
        danger: true,
      });
      if (!agreed) return;
    }
    save(toggled(enabled, module));
  }

  return (
    <Screen title={t('navigation.modules')} back="/organisation">
      <Columns gap="xxl" weights={[1, 4]}>
        <Section title={t('organisation.presets')}>
          <ChoiceField
            hideLabel
            label={t('organisation.presets')}
            options={PRESET_NAMES.map((value) => ({
              value,
              label: t(`organisation.preset.${value}`),
              detail: t(`organisation.presetHint.${value}`),
            }))}
            value={PRESET_NAMES.find((name) => areSame(PRESETS[name], enabled))}
            onChange={(name) => save(PRESETS[name])}
          />
        </Section>
        <Section title={t('organisation.oneByOne')}>
          {MODULES.map((module) => (
            <SwitchField
              key={module}
              icon={ICONS[module]}
              label={t(`vocabulary.module.${module}`)}
              hint={t(`organisation.moduleHint.${module}`)}
              value={enabled.includes(module)}
              onChange={() => void toggle(module)}
            />
          ))}
        </Section>
      </Columns>
      <Text color="muted">{t('organisation.modulesNote')}</Text>
    </Screen>
  );
}
