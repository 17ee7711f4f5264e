import { ChoiceField, Section, type Option } from '@ronde/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { MotionMode } from './motion-switch';
import { standIns } from './stand-ins';

const MODES: Option<MotionMode>[] = [
  { value: 'moving', label: 'Moving' },
  { value: 'still', label: 'Still' },
  { value: 'silent', label: 'No samples' },
  { value: 'real', label: 'Real sensor' },
];

export function MotionSection(): ReactNode {
  const { mode } = standIns.motion;
  return (
    <Section title="Motion" gap="md">
      <ChoiceField
        inline
        hideLabel
        label="Motion"
        options={MODES}
        value={useStore(mode)}
        onChange={(chosen) => mode.setState(chosen)}
      />
    </Section>
  );
}
