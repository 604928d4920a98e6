import Check from 'lucide-react-native/icons/check';

function buildDecision(decision, { note, isNoteForMember }) {
  return { decision, note: note.trim() || null, isNoteForMember };
}

/** `fields` lists the required fields of the action's sheet. An action without it is sent at once. */
export const REVIEW_ACTIONS = {
  approve: {
    button: { icon: Check },
    resource: 'decision',
    buildBody: () => ({ decision: 'approved' }),
  },
  edit: {
    button: { variant: 'secondary' },
    fields: ['text'],
    resource: 'decision',
    buildBody: values => ({
      ...buildDecision('edited', values),
      text: values.text,
    }),
  },
  reject: {
    button: { variant: 'dangerOutline' },
    fields: ['note'],
    isDestructive: true,
    resource: 'decision',
    buildBody: values => buildDecision('rejected', values),
  },
  closeAlert: {
    fields: ['note'],
    resource: 'decision',
    buildBody: values => buildDecision('closed', values),
  },
  closeFollowUp: {
    button: { variant: 'secondary' },
    fields: [],
    resource: 'follow-up',
    buildBody: () => ({ reply: null }),
  },
  reply: {
    fields: ['reply'],
    resource: 'follow-up',
    buildBody: ({ reply }) => ({ reply }),
  },
};

/** The last action of each section is its primary one. */
export const ACTION_NAMES_BY_SECTION = {
  held: ['reject', 'edit', 'approve'],
  urgent: ['closeAlert'],
  follow_up: ['closeFollowUp', 'reply'],
};
