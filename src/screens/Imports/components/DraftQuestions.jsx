import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ChoiceField,
  DateField,
  IconTile,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatLongDate } from '../../../utils/dates';
import { getIncludedRows, getSharedDateGroup } from '../draftState';
import { getRowName } from '../resultText';

function QuestionCard({ title, detail, isAnswered, children }) {
  const { tw } = useAppTheme();
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile
          icon={isAnswered ? CircleCheck : CircleQuestionMark}
          tone={isAnswered ? 'success' : 'warning'}
        />
        <View style={tw`flex-1`}>
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function DateQuestion({ group, rows, isShared, onChange }) {
  const { t } = useTranslation('imports');
  const isAmbiguous = group.options.length > 1;
  const key = isAmbiguous ? 'whichDate' : 'noDate';
  const scope = isShared
    ? ''
    : t('review.appliesTo', { name: getRowName(rows[0]), count: rows.length });
  const options = group.options.map(date => ({
    value: date,
    label: isAmbiguous
      ? formatLongDate(date)
      : t('review.reportDate', { date: formatLongDate(date) }),
  }));

  return (
    <QuestionCard
      title={t(`review.${key}`)}
      detail={`${t(`review.${key}Detail`)} ${scope}`.trim()}
      isAnswered={rows.every(row => row.result.collectedOn)}
    >
      {options.length > 0 && (
        <ChoiceField
          layout="chip"
          options={options}
          value={group.date}
          onChange={onChange}
        />
      )}
      {!isAmbiguous && (
        <DateField
          label={t(options.length > 0 ? 'review.otherDate' : 'review.drawDate')}
          value={group.date}
          maximumDate={new Date()}
          onChange={onChange}
        />
      )}
    </QuestionCard>
  );
}

function ValueQuestion({ row, onChange }) {
  const { t } = useTranslation('imports');
  return (
    <QuestionCard
      title={t('review.whichValue', { name: getRowName(row) })}
      detail={t('review.whichValueDetail', { text: row.reportedValue })}
      isAnswered={row.result.value !== null}
    >
      <ChoiceField
        layout="chip"
        value={row.result.value}
        onChange={onChange}
        options={row.valueOptions.map(value => ({
          value,
          label: `${value} ${row.unitLabel}`.trim(),
        }))}
      />
    </QuestionCard>
  );
}

/** The questions that block saving. They stay in place once answered, so an answer can change. */
export function DraftQuestions({ state, dispatch }) {
  const rows = getIncludedRows(state);
  const dateQuestions = state.dateGroups
    .filter(group => group.isQuestion)
    .map(group => ({
      group,
      rows: rows.filter(row => row.dateGroupKey === group.key),
    }))
    .filter(question => question.rows.length > 0);

  return (
    <>
      {dateQuestions.map(question => (
        <DateQuestion
          key={question.group.key}
          {...question}
          isShared={Boolean(getSharedDateGroup(state))}
          onChange={date =>
            dispatch({ type: 'setGroupDate', key: question.group.key, date })
          }
        />
      ))}
      {rows
        .filter(row => row.valueOptions.length > 0)
        .map(row => (
          <ValueQuestion
            key={row.id}
            row={row}
            onChange={value =>
              dispatch({ type: 'chooseValue', id: row.id, value })
            }
          />
        ))}
    </>
  );
}
