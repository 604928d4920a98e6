export { Badge, getFlagTone, StatusBadge } from './Badge';
export { BottomSheet } from './BottomSheet';
export { Button } from './Button';
export { Card, Divider, ListCard } from './Card';
export { Chip, ChipBar } from './Chip';
export { ConfirmSheet } from './ConfirmSheet';
export { DiscardGuard } from './DiscardGuard';
export { EmptyView, LapsedState } from './EmptyView';
export { Footnote } from './Footnote';
export { ChoiceCard } from './form/ChoiceCard';
export { ChoiceField, toggleListValue } from './form/ChoiceField';
export { DateField } from './form/DateField';
export { Field } from './form/Field';
export {
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormTextField,
} from './form/formFields';
export { NOT_BLANK_RULES } from './form/rules';
export { TextField } from './form/TextField';
export { Gradient, HeroCard } from './Gradient';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { ListRow, SwitchRow } from './ListRow';
export { Notice } from './Notice';
export { PagedList } from './PagedList';
export { PageTitle } from './PageTitle';
export { ProgressBar } from './ProgressBar';
export { QueryState } from './QueryState';
export { RangeBar } from './RangeBar';
export { Screen } from './Screen';
export { BackButton } from './ScreenHeader';
export { ScreenList } from './ScreenList';
export { SectionHeader } from './SectionHeader';
export { SignOutButton } from './SignOutButton';
export { Skeleton, SkeletonList } from './Skeleton';
export { Text } from './Text';
export { ChartLegend, DASH_PATTERN, TimeChart } from './TimeChart';
export { Touchable } from './Touchable';
export { UrgentCard } from './UrgentCard';
