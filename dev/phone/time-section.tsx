import { useFormat, useNow } from '@ronde/mobile/src/i18n';
import { useAccount } from '@ronde/mobile/src/runtime';
import { Button, Row, Section, Text, useAttempt } from '@ronde/mobile/src/ui';
import { MINUTE, SECOND } from '@ronde/rules';
import { useEffect, useState, type ReactNode } from 'react';
import { standIns } from './stand-ins';

const SKIP_MINUTES = [1, 5, 15, 60];

export function TimeSection(): ReactNode {
  const { serverUrl } = useAccount();
  const format = useFormat();
  const attempt = useAttempt();
  const now = useNow(SECOND);
  const [skipping, setSkipping] = useState(false);

  useEffect(() => void standIns.clock.catchUp(serverUrl).catch(() => undefined), [serverUrl]);

  async function skip(minutes: number): Promise<void> {
    setSkipping(true);
    await attempt(standIns.clock.skip(serverUrl, minutes * MINUTE));
    setSkipping(false);
  }

  return (
    <Section title="Skip ahead" aside={<Text tabular>{format.time(now)}</Text>} gap="md">
      <Row wrap>
        {SKIP_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={`+${minutes} min`}
            disabled={skipping}
            onPress={() => skip(minutes)}
            style={{ flexGrow: 1, flexBasis: '40%' }}
          />
        ))}
      </Row>
    </Section>
  );
}
