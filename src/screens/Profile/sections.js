/** The questionnaire, shared by onboarding and profile editing. Its text is in `profile.json`. */
import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import UserRound from 'lucide-react-native/icons/user-round';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

const DIET_ICONS = {
  omnivore: Utensils,
  pescatarian: Fish,
  vegetarian: Egg,
  vegan: Sprout,
};

const GOAL_ICONS = {
  more_energy: Zap,
  better_sleep: Moon,
  lose_weight: Scale,
  build_muscle: Dumbbell,
  heart_health: Heart,
  blood_sugar: Flame,
  fertility: Baby,
  longevity: Hourglass,
};

export const SECTIONS = [
  {
    id: 'about',
    icon: UserRound,
    tone: 'primary',
    isRequired: true,
    questions: [
      { name: 'firstName', type: 'name' },
      { name: 'dob', type: 'birthDate' },
      { name: 'sexAtBirth', type: 'choice', layout: 'row' },
    ],
  },
  {
    id: 'body',
    icon: Ruler,
    tone: 'success',
    questions: [
      { name: 'unitSystem', type: 'units' },
      { name: 'heightCm', type: 'height' },
      { name: 'weightKg', type: 'weight' },
      { name: 'pregnancyStatus', type: 'choice', isFemaleOnly: true },
      { name: 'cycleStatus', type: 'choice', isFemaleOnly: true },
    ],
  },
  {
    id: 'health',
    icon: HeartPulse,
    tone: 'danger',
    questions: [
      { name: 'conditions', type: 'list' },
      { name: 'familyHistory', type: 'list' },
      { name: 'symptoms', type: 'list' },
    ],
  },
  {
    id: 'medications',
    icon: Pill,
    tone: 'clinician',
    questions: [
      { name: 'medications', type: 'list' },
      { name: 'supplements', type: 'list' },
      { name: 'medicationAllergies', type: 'list' },
    ],
  },
  {
    id: 'food',
    icon: Utensils,
    tone: 'warning',
    questions: [
      { name: 'diet', type: 'choice', layout: 'row', icons: DIET_ICONS },
      { name: 'allergies', type: 'list' },
    ],
  },
  {
    id: 'routine',
    icon: Activity,
    tone: 'primary',
    questions: [
      { name: 'activityLevel', type: 'choice' },
      {
        name: 'exerciseDaysPerWeek',
        type: 'number',
        min: 0,
        max: 7,
        isInteger: true,
      },
      { name: 'sleepHours', type: 'number', min: 2, max: 16 },
      { name: 'stressLevel', type: 'choice' },
    ],
  },
  {
    id: 'habits',
    icon: Coffee,
    tone: 'warning',
    questions: [
      { name: 'smokingStatus', type: 'choice' },
      { name: 'alcoholUse', type: 'choice' },
      {
        name: 'caffeineCupsPerDay',
        type: 'number',
        min: 0,
        max: 20,
        isInteger: true,
      },
    ],
  },
  {
    id: 'goals',
    icon: Flag,
    tone: 'success',
    questions: [
      {
        name: 'goals',
        type: 'choice',
        layout: 'row',
        isMultiple: true,
        icons: GOAL_ICONS,
      },
    ],
  },
];

export function getApplicableQuestions(section, profile) {
  return section.questions.filter(
    question => !question.isFemaleOnly || profile.sexAtBirth === 'female',
  );
}
