import {
  answer,
  heldAnswer,
  question,
} from '../../../dev/api-stub/data/advisor';
import { createUnsentAnswer, mergeMessages } from './messages';

test('a decision that was missed while disconnected replaces the held copy', () => {
  const approved = { ...answer, reviewStatus: 'approved' };

  expect(mergeMessages([approved, question], [question, heldAnswer])).toEqual([
    approved,
    question,
  ]);
});

test('a message that is not stored yet comes first', () => {
  const newQuestion = { clientId: 'new', role: 'user', status: 'pending' };

  expect(mergeMessages([answer, question], [newQuestion])).toEqual([
    newQuestion,
    answer,
    question,
  ]);
});

test('a refused question stays before a later stored one', () => {
  const refused = { clientId: 'refused', role: 'user', status: 'pending' };

  expect(
    mergeMessages([answer, question], [refused, question, answer]),
  ).toEqual([answer, question, refused]);
});

test('a decision on an earlier answer does not move a new question', () => {
  const newQuestion = { clientId: 'new', role: 'user', status: 'pending' };
  const approved = { ...answer, reviewStatus: 'approved' };

  expect(
    mergeMessages([heldAnswer, question], [newQuestion, approved]),
  ).toEqual([newQuestion, approved, question]);
});

test('a question beyond the loaded page stays before its answer', () => {
  expect(mergeMessages([answer], [question, answer])).toEqual([
    answer,
    question,
  ]);
});

test('a refusal that contains urgent text is shown as an urgent answer', () => {
  const error = { code: 'rate_limited', details: { urgentText: 'Call 911.' } };

  expect(createUnsentAnswer('id', error)).toMatchObject({
    status: 'urgent',
    text: 'Call 911.',
  });
});
