export { Banner } from './banner';
export { Button, type Action } from './button';
export { Count } from './count';
export { DoorPlate } from './door-plate';
export { EmptyState } from './empty-state';
export { Facts } from './facts';
export { Figure } from './figure';
export { ChoiceField, MultiChoiceField } from './form/choice-fields';
export { DateField } from './form/date-field';
export { DateRangeField } from './form/date-range-field';
export type { FieldProps } from './form/field';
export { FormScreen } from './form/form-screen';
export { FormSheet } from './form/form-sheet';
export { monthOf } from './form/months';
export { NumberField, TimeField } from './form/parsed-fields';
export { MultiPickerField, PickerField } from './form/picker-fields';
export { PickerSheet } from './form/picker-sheet';
export { FormProblem, SubmitButton } from './form/submit-button';
export { SwitchField } from './form/switch-field';
export { TextField } from './form/text-field';
export { QuestionOutlet } from './overlay/notice-outlet';
export { useZodForm, type Form } from './form/use-zod-form';
export { Icon } from './icon';
export { IconButton } from './icon-button';
export type { IconName } from './icons';
export { Input } from './input';
export { Band, Columns, Row, Stack } from './layout';
export { List } from './list';
export { ListRow } from './list-row';
export { Loading } from './loading';
export { Logo } from './logo';
export { toggled, type Option } from './option';
export { Menu } from './overlay/menu';
export { useConfirm, useHasOpenSheet, useToast } from './overlay/notices';
export { Sheet } from './overlay/sheet';
export { Takeover } from './overlay/takeover';
export { ProgressBar } from './progress-bar';
export { QueryView, type QueryState } from './query-view';
export { Screen } from './screen';
export { goBack } from './screen-header';
export { ScreenHidden, ScreenSlots } from './screen-slots';
export { SearchField } from './search-field';
export { Section } from './section';
export { Chips, Segmented } from './segmented';
export { Status } from './status';
export { DataTable } from './table/data-table';
export type { Column } from './table/types';
export { Text } from './text';
export { useHasLargeText, useIsDesk, useIsShort, useIsWide, useTheme } from './theme';
export { ThemeProvider, type ThemeChoice } from './theme-provider';
export { Tile } from './tile';
export {
  boxedTextScale,
  fonts,
  radius,
  space,
  target,
  tones,
  typeScale,
  type ColorName,
  type Tone,
} from './tokens';
export { Touchable } from './touchable';
export { useAfterTyping } from './use-after-typing';
export { useAttempt } from './use-attempt';
export { useSearch } from './use-search';
export { ViewSwitch } from './view-switch';
export { useGuardedOpening, useLeaveGuard } from './form/use-leave-guard';
export { RowChart, type ChartRow } from './chart/row-chart';
export type { ChartFrame, ChartOption } from './chart/types';
export { useFirstRows } from './use-first-rows';
