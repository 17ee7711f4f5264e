import type { Report } from '@ronde/contract';
import { weekdayOf } from '@ronde/rules';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n';
import {
  boxedTextScale,
  Icon,
  Row,
  Section,
  space,
  Status,
  target,
  Text,
  Touchable,
  useIsDesk,
  useTheme,
  type ColorName,
  type IconName,
} from '../../ui';
import type { Open } from './drill';

// In pixels.
const BAR_HEIGHT = 120;
const NARROWEST_AT_A_DESK = 32;
const WIDE_ENOUGH_FOR_A_FRACTION = 68;
const WIDEST = 112;

type NightFigures = Report['byNight'][number];
type Verdict = 'onTarget' | 'belowTarget' | 'underWay';

const LOOKS: Record<Verdict, { fill: ColorName; edge: ColorName; icon?: IconName }> = {
  onTarget: { fill: 'accent', edge: 'accent' },
  belowTarget: { fill: 'waitSoft', edge: 'wait', icon: 'circle-alert' },
  underWay: { fill: 'accentSoft', edge: 'accent', icon: 'footprints' },
};

function verdictOf({ underWay, scores }: NightFigures): Verdict {
  if (underWay) return 'underWay';
  return scores.compliance.met ? 'onTarget' : 'belowTarget';
}

interface NightProps {
  night: NightFigures;
  goal: number;
  width: number;
  open: Open;
}

function Night({ night, goal, width, open }: NightProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { date, scores } = night;
  const { part, whole, percent } = scores.compliance;
  const verdict = verdictOf(night);
  const { fill, edge, icon } = LOOKS[verdict];
  const isWide = width >= WIDE_ENOUGH_FOR_A_FRACTION;
  const figure = `${format.percent(percent)} (${format.fraction(part, whole)})`;
  const title = `${t('reports.criterion.compliance')} · ${figure}`;
  return (
    <Touchable
      aria-label={[format.longDate(date), figure, t(`reports.${verdict}`)].join(', ')}
      onPress={() => open({ to: 'stops', title, within: { from: date, to: date } })}
      style={[styles.night, { width }]}
    >
      <Text
        variant="label"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={boxedTextScale}
        tabular
      >
        {width >= target.regular ? format.percent(percent) : percent}
      </Text>
      <View style={[styles.track, { borderColor: colors.outline }]}>
        <View
          style={[
            styles.bar,
            {
              height: `${percent ?? 0}%`,
              backgroundColor: colors[fill],
              borderColor: colors[edge],
            },
          ]}
        />
        <View style={[styles.goal, { bottom: `${goal}%`, backgroundColor: colors.ink }]} />
        <View style={styles.pictogram}>{icon && <Icon name={icon} size={16} color={edge} />}</View>
      </View>
      <Text variant="label" align="center" numberOfLines={1} tabular>
        {isWide ? format.shortDate(date) : Number(date.slice(-2))}
      </Text>
      <Text variant="caption" color="muted" align="center" tabular>
        {isWide ? format.fraction(part, whole) : format.weekday(weekdayOf(date))}
      </Text>
    </Touchable>
  );
}

/** Compliance is never hidden, so this is drawn without the chart library or its module. */
export function NightStrip({ report, open }: { report: Report; open: Open }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const strip = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const { byNight, targets } = report;
  const narrowest = useIsDesk() ? NARROWEST_AT_A_DESK : target.regular;
  const share = Math.floor(room / byNight.length);
  // Once the strip has to scroll anyway, each night may as well show its month and fraction.
  const width = share < narrowest ? WIDE_ENOUGH_FOR_A_FRACTION : Math.min(share, WIDEST);
  const below = byNight.filter((night) => verdictOf(night) === 'belowTarget').length;

  return (
    <Section title={t('reports.byNight')} gap="sm">
      <ScrollView
        ref={strip}
        horizontal
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      >
        {byNight.map((night) => (
          <Night
            key={night.date}
            night={night}
            goal={targets.compliance}
            width={width}
            open={open}
          />
        ))}
      </ScrollView>
      <Row wrap style={styles.legend}>
        <Row>
          <View style={[styles.goalKey, { backgroundColor: colors.ink }]} />
          <Text variant="caption" color="muted">
            {t('reports.target', { target: format.percent(targets.compliance) })}
          </Text>
        </Row>
        {below > 0 && <Status tone="wait" label={t('reports.nightsBelow', { count: below })} />}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  night: { paddingVertical: space.sm },
  track: {
    height: BAR_HEIGHT,
    marginVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
  },
  bar: { width: '70%', maxWidth: 44, borderWidth: 1, borderBottomWidth: 0 },
  goal: { position: 'absolute', left: 0, right: 0, height: 1 },
  pictogram: { position: 'absolute', bottom: space.xs },
  legend: { columnGap: space.lg },
  goalKey: { width: space.lg, height: 1 },
});
