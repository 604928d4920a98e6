import { subYears } from 'date-fns';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FormChoiceField,
  FormDateField,
  FormNumberField,
  FormTextField,
  NOT_BLANK_RULES,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { getQuestionOptions } from '../questionOptions';
import { getApplicableQuestions } from '../sections';
import { HeightQuestion, UnitsQuestion, WeightQuestion } from './bodyQuestions';
import { ListQuestion } from './ListQuestion';

const PICKER_START_AGE = 35;

function NameQuestion(fieldProps) {
  return (
    <FormTextField
      autoCapitalize="words"
      autoComplete="given-name"
      maxLength={60}
      rules={NOT_BLANK_RULES}
      {...fieldProps}
    />
  );
}

function BirthDateQuestion(fieldProps) {
  const today = new Date();
  return (
    <FormDateField
      initialDate={subYears(today, PICKER_START_AGE)}
      maximumDate={today}
      {...fieldProps}
    />
  );
}

function ChoiceQuestion({ icons, layout = 'chip', ...fieldProps }) {
  const options = getQuestionOptions(fieldProps.name).map(option => ({
    ...option,
    icon: icons?.[option.value],
  }));
  return <FormChoiceField options={options} layout={layout} {...fieldProps} />;
}

const COMPONENTS_BY_TYPE = {
  name: NameQuestion,
  birthDate: BirthDateQuestion,
  choice: ChoiceQuestion,
  number: FormNumberField,
  list: ListQuestion,
  units: UnitsQuestion,
  height: HeightQuestion,
  weight: WeightQuestion,
};

export function SectionQuestions({ section, profile, form }) {
  const { t } = useTranslation('profile');
  const { tw } = useAppTheme();

  function renderQuestion({ type, isFemaleOnly, ...question }) {
    const Question = COMPONENTS_BY_TYPE[type];
    const { label, hint, suffix } = t(`questions.${question.name}`, {
      returnObjects: true,
    });
    return (
      <Question
        key={question.name}
        control={form.control}
        label={label}
        hint={hint}
        suffix={suffix}
        isRequired={section.isRequired}
        {...question}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <View style={tw`mt-1 gap-6`}>
        {getApplicableQuestions(section, profile).map(renderQuestion)}
      </View>
    </FormProvider>
  );
}
