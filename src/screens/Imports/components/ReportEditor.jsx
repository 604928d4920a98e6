import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import {
  Button,
  DateField,
  DiscardGuard,
  EmptyView,
  Notice,
  Screen,
  ScreenList,
  SectionHeader,
  Text,
  TextField,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useIsOnline } from '../../../store/connection';
import {
  buildRequestBody,
  countOpenQuestions,
  createDraftState,
  getIncludedRows,
  getSharedDateGroup,
  reduceDraft,
} from '../draftState';
import { DraftQuestions } from './DraftQuestions';
import { DraftRow } from './DraftRow';
import { ResultEditorSheet } from './ResultEditorSheet';

const MAX_LAB_NAME_LENGTH = 200;

function ReportFields({ state, dispatch }) {
  const { t } = useTranslation('imports');
  const group = getSharedDateGroup(state);
  return (
    <>
      {group && !group.isQuestion && (
        <DateField
          label={t('review.drawDate')}
          value={group.date}
          maximumDate={new Date()}
          onChange={date =>
            dispatch({ type: 'setGroupDate', key: group.key, date })
          }
        />
      )}
      <TextField
        label={t('review.labName')}
        autoCapitalize="words"
        maxLength={MAX_LAB_NAME_LENGTH}
        value={state.labName}
        onChangeText={labName => dispatch({ type: 'setLabName', labName })}
      />
    </>
  );
}

function SaveFooter({ state, saveStatus, onSave }) {
  const { t } = useTranslation('imports');
  const { tw } = useAppTheme();
  const isOnline = useIsOnline();
  const count = getIncludedRows(state).length;
  const questionCount = countOpenQuestions(state);
  const isManual = state.dateGroups.every(group => !group.isQuestion);
  const needsDate = isManual && getSharedDateGroup(state)?.date === null;

  return (
    <>
      {saveStatus.error && (
        <Notice tone="danger" message={getErrorMessage(saveStatus.error)} />
      )}
      {questionCount > 0 && (
        <Text variant="caption" color="muted" style={tw`text-center`}>
          {needsDate
            ? t('review.needsDate')
            : t('review.questionsLeft', { count: questionCount })}
        </Text>
      )}
      <Button
        label={t('review.save', { count })}
        disabled={count === 0 || questionCount > 0 || !isOnline}
        isLoading={saveStatus.isLoading}
        onPress={() => onSave(buildRequestBody(state))}
      />
    </>
  );
}

/**
 * The screen body shared by review, correction and manual entry. `saveStatus` is the state of the
 * mutation that `onSave(body)` starts. `isFinished` lets the screen close without a question.
 */
export function ReportEditor({
  title,
  headerRight,
  intro,
  draft,
  saveStatus,
  isFinished,
  onSave,
}) {
  const { t } = useTranslation('imports');
  const { tw } = useAppTheme();
  const [state, dispatch] = useReducer(reduceDraft, draft, createDraftState);
  const [editorTarget, setEditorTarget] = useState(null);
  const openEditor = useCallback(row => setEditorTarget({ row }), []);
  const showsDates = !getSharedDateGroup(state);
  const hasRows = state.rows.length > 0;
  const addAction = { icon: Plus, onPress: () => openEditor(undefined) };

  function handleRowSave(edits) {
    dispatch({ type: 'saveRow', id: editorTarget.row?.id, edits });
    setEditorTarget(null);
  }

  return (
    <Screen
      scrolls={false}
      title={title}
      headerRight={headerRight}
      offlineMessage={t('start.offline')}
      footer={
        <SaveFooter state={state} saveStatus={saveStatus} onSave={onSave} />
      }
    >
      <ScreenList
        data={state.rows}
        keyExtractor={row => String(row.id)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={tw`gap-2`}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            {intro}
            <DraftQuestions state={state} dispatch={dispatch} />
            <ReportFields state={state} dispatch={dispatch} />
            {hasRows && (
              <SectionHeader variant="overline" title={t('review.results')} />
            )}
          </View>
        }
        renderItem={({ item }) => (
          <DraftRow
            row={item}
            showsDate={showsDates}
            dispatch={dispatch}
            onEdit={openEditor}
          />
        )}
        ListEmptyComponent={
          <EmptyView
            icon={FlaskConical}
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
            action={{ ...addAction, label: t('review.add') }}
          />
        }
        ListFooterComponent={
          hasRows ? (
            <Button
              {...addAction}
              variant="secondary"
              label={t('review.addAnother')}
            />
          ) : null
        }
      />
      {editorTarget && (
        <ResultEditorSheet
          row={editorTarget.row}
          showsDate={showsDates}
          onSave={handleRowSave}
          onClose={() => setEditorTarget(null)}
        />
      )}
      <DiscardGuard isActive={state.isEdited && !isFinished} />
    </Screen>
  );
}
