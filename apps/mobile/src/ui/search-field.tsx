import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { Input } from './input';

interface Props {
  value: string;
  onChange: (text: string) => void;
  /** What can be searched: "Search rooms". */
  label?: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, label, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Input
      role="searchbox"
      aria-label={name}
      placeholder={name}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      suffix={
        value !== '' && (
          <IconButton
            icon="x"
            color="muted"
            label={t('ui.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
