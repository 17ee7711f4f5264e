import type { Account } from '@ronde/client';
import {
  useEffect,
  useState,
  type Dispatch,
  type KeyboardEvent,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import type { z } from 'zod';
import { issueText, useErrorText } from '../i18n';
import { useAccount } from '../runtime';
import { IconButton, Input, Row, Stack, Status, target, useIsDesk } from '../ui';

const drafts = new WeakMap<Account, Record<string, string>>();

/** What was typed is still there on coming back, for as long as its author is signed in. */
function useDraft(key: string): [draft: string, setDraft: Dispatch<SetStateAction<string>>] {
  const account = useAccount();
  const [draft, setDraft] = useState(drafts.get(account)?.[key] ?? '');
  useEffect(() => {
    drafts.set(account, { ...drafts.get(account), [key]: draft });
  }, [account, key, draft]);
  return [draft, setDraft];
}

interface Props {
  /** The id of the ticket or channel. Give the composer a new `key` when it changes. */
  about: string;
  label: string;
  sendLabel: string;
  schema: z.ZodString;
  /** If it throws, the error shows and the text stays. */
  onSend: (text: string) => unknown;
}

export function Composer({ about, label, sendLabel, schema, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isDesk = useIsDesk();
  const [draft, setDraft] = useDraft(about);
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { data: text, error } = schema.safeParse(draft, { reportInput: true });
  const issue = draft.trim() ? error?.issues[0] : undefined;
  const problem = issue ? issueText(t, issue) : failure;

  async function send(): Promise<void> {
    if (text === undefined || sending) return;
    setSending(true);
    setFailure(undefined);
    try {
      await onSend(text);
      // What was typed while it was on its way stays.
      setDraft((typed) => typed.replace(draft, ''));
    } catch (thrown) {
      setFailure(errorText(thrown));
    }
    setSending(false);
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent['nativeEvent'];
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  }

  return (
    <Stack gap="xs">
      <Row align="flex-end">
        <Stack grow>
          <Input
            multiline
            aria-label={label}
            placeholder={label}
            value={draft}
            invalid={issue !== undefined}
            onChangeText={setDraft}
            onKeyPress={isDesk && Platform.OS === 'web' ? sendOnEnter : undefined}
            style={[styles.input, !isDesk && styles.gloved]}
          />
        </Stack>
        <IconButton
          icon="send"
          label={sendLabel}
          large={!isDesk}
          fill="accent"
          color="onAccent"
          loading={sending}
          disabled={text === undefined}
          onPress={send}
        />
      </Row>
      {problem !== undefined && (
        <Stack role="alert">
          <Status tone="danger" label={problem} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A phone's text box grows with its text by itself; a browser's has to be told to.
  input: { maxHeight: 132, ...Platform.select<object>({ web: { fieldSizing: 'content' } }) },
  gloved: { minHeight: target.large - 2, paddingTop: 18 },
});
