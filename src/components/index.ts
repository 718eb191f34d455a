export { Avatar } from './Avatar';
export { Badge, CountBadge } from './Badge';
export { Button, ButtonRow } from './Button';
export { Card } from './Card';
export { LineChart } from './chart/LineChart';
export type { ChartSeries } from './chart/series';
export { Chip, ChipRow, MultiChipRow } from './Chips';
export { CheckboxRow, RadioGroup, RadioRow, SwitchRow } from './ChoiceRows';
export { FloatingButton } from './FloatingButton';
export {
  ChipsField,
  DateField,
  RadioField,
  SegmentedField,
  SelectField,
  SwitchField,
} from './form/ChoiceFields';
export { DateInput } from './form/DateInput';
export { FieldFrame } from './form/FieldFrame';
export { Input, NumberInput } from './form/Input';
export { useInputStyles } from './form/inputStyles';
export { Select } from './form/Select';
export { NumberField, PasswordField, TextField } from './form/TextFields';
export { useZodForm } from './form/useZodForm';
export type { ZodForm } from './form/useZodForm';
export { Icon, IconTile } from './Icon';
export { IconButton } from './IconButton';
export { Columns, Divider, Row, Stack } from './Layout';
export { GroupedItem, ListGroup } from './ListGroup';
export { ListRow } from './ListRow';
export { MapPin } from './MapPin';
export { Metric } from './Metric';
export { Notice } from './Notice';
export { OfflineNotice } from './OfflineNotice';
export type { SheetAction } from './overlays/ActionSheet';
export { Dialog } from './overlays/Dialog';
export { OverlayProvider, useOverlays } from './overlays/OverlayProvider';
export { SelectSheet } from './overlays/SelectSheet';
export { Sheet } from './overlays/Sheet';
export { PagedList } from './PagedList';
export { QueryList } from './QueryList';
export { ProgressBar } from './ProgressBar';
export { Screen } from './Screen';
export { SearchField } from './SearchField';
export { Section, SectionHeader } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { AsyncContent, EmptyState, ErrorState, LoadingState } from './States';
export { STATUS_ICONS, StatusBadge } from './StatusBadge';
export { TabScreen } from './TabScreen';
export { Text } from './Text';
export * from './theme';
export { Touchable } from './Touchable';
export type { Action, Option } from './types';
export { useFormat } from './useFormat';
export { useIsCompact } from './useIsCompact';
export { ValueRow } from './ValueRow';
