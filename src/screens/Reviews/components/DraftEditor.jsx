import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipBar, FormTextField, NOT_BLANK_RULES } from '../../../components';
import { AnswerMarkdown } from '../../Advisor/components/AnswerMarkdown';
import { Bubble } from '../../Advisor/components/Bubble';

const MAX_DRAFT_LENGTH = 20_000;
const MODES = ['write', 'preview'];

/** The form's `text` field. The member's chat formats an answer, so an answer has a preview. */
export function DraftEditor({ control, isAnswer }) {
  const { t } = useTranslation('reviews');
  const [mode, setMode] = useState('write');
  const text = useWatch({ control, name: 'text' });

  function selectMode(value) {
    // Blank text has no preview, which keeps the field's error in view.
    setMode(text.trim() ? value : 'write');
  }

  return (
    <>
      {isAnswer && (
        <ChipBar
          options={MODES.map(value => ({ value, label: t(`editor.${value}`) }))}
          value={mode}
          onChange={selectMode}
        />
      )}
      {mode === 'preview' ? (
        <Bubble>
          <AnswerMarkdown text={text} />
        </Bubble>
      ) : (
        <FormTextField
          multiline
          control={control}
          name="text"
          rules={NOT_BLANK_RULES}
          label={t('fields.text')}
          hint={isAnswer ? t('fields.textHint') : undefined}
          maxLength={MAX_DRAFT_LENGTH}
          rows={9}
        />
      )}
    </>
  );
}
