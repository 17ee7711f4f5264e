import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormat } from '../../i18n';
import { useAccount, useMe, useServices } from '../../runtime';
import {
  Band,
  boxedTextScale,
  Button,
  DoorPlate,
  Icon,
  Row,
  space,
  Stack,
  Takeover,
  Text,
  tones,
  useIsShort,
} from '../../ui';
import { HoldButton } from './hold-button';
import { SosButton } from './sos-button';
import type { ShownAlert } from './use-own-alert';

export function OwnAlertTakeover({
  alert,
  stage,
  tone,
  icon,
  offerCall,
  fold,
}: ShownAlert): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = useIsShort();
  const { safety, state } = useAccount();
  const expired = useStore(state, (account) => account.expired);
  const title = t(`safety.alert.type.${alert.body.type}`);
  const name = alert.handledBy;
  const Heading = isShort ? Row : Stack;

  return (
    <Takeover label={title}>
      <Stack grow style={styles.page}>
        <ScrollView tabIndex={0} contentContainerStyle={{ gap: isShort ? space.md : space.xl }}>
          <Row>
            <Stack grow gap="none">
              <Text level={1} variant="title">
                {title}
              </Text>
              <Text color="muted">
                {t('safety.alert.raisedAt', { time: format.time(alert.raisedAt) })}
              </Text>
            </Stack>
            {alert.body.type !== 'sos' && <SosButton />}
          </Row>
          <Band tone={tone} role="alert" aria-live="assertive" style={!isShort && styles.stage}>
            <Heading gap="md">
              <Icon name={icon} color={tones[tone].strong} size={isShort ? 32 : 48} />
              <Text
                variant="title"
                color={tones[tone].strong}
                maxFontSizeMultiplier={boxedTextScale}
              >
                {t(`safety.alert.stage.${stage}`, { name })}
              </Text>
            </Heading>
            <Text variant={isShort ? 'body' : 'lead'} weight="regular">
              {stage === 'unsent' && expired
                ? t('safety.alert.expired')
                : t(`safety.alert.explanation.${stage}`, { name })}
            </Text>
          </Band>
          {alert.body.lastRoomId && <LastRoom roomId={alert.body.lastRoomId} />}
        </ScrollView>
        {offerCall && <EmergencyCall />}
        {stage === 'resolved' ? (
          <Button
            large
            variant="primary"
            label={t('common.close')}
            onPress={safety.dismissResolved}
          />
        ) : (
          <>
            <HoldButton label={t('safety.alert.okNow')} onHeld={safety.sayOk} />
            <Button large variant="quiet" label={t('safety.alert.hide')} onPress={fold} />
          </>
        )}
      </Stack>
    </Takeover>
  );
}

function LastRoom({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const room = useStore(useAccount().state, ({ places }) => places.room(roomId));
  if (!room) return null;
  return (
    <Row gap="md">
      <DoorPlate number={room.roomNumber} size="medium" />
      <Stack grow gap="none">
        <Text variant="caption" color="muted">
          {t('safety.alert.lastRoom')}
        </Text>
        <Text variant="strong" maxFontSizeMultiplier={boxedTextScale}>
          {[room.buildingName, format.floor(room.floor)].join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}

function EmergencyCall(): ReactNode {
  const { t } = useTranslation();
  const { dialler } = useServices();
  const number = useMe().organisation.emergencyNumber;
  const [hasNoDialler, setHasNoDialler] = useState(false);
  return (
    <>
      {hasNoDialler && (
        <Text role="alert" variant="lead" color="danger">
          {t('safety.alert.noDialler', { number })}
        </Text>
      )}
      <Button
        large
        variant="danger"
        icon="phone"
        label={t('safety.alert.call')}
        onPress={() => dialler.dial(number).catch(() => setHasNoDialler(true))}
        style={styles.call}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 560, alignSelf: 'center', padding: space.lg },
  stage: { padding: space.xl },
  call: { minHeight: 72 },
});
