const { randomUUID } = require('node:crypto');

const HELD_QUESTION_PATTERN = /\b(start|stop|dose)\b/i;
const ANSWER_DELTAS = [
  'Your ferritin fell ',
  'from 41 to 12 ng/mL, ',
  'a common cause of tiredness.',
];

function buildMessage({ clientId, conversationId }, fields) {
  return {
    id: randomUUID(),
    clientId,
    conversationId,
    role: 'assistant',
    text: '',
    status: 'complete',
    createdAt: new Date().toISOString(),
    markerCode: null,
    asksClinician: false,
    reasoning: '',
    citations: [],
    reviewStatus: 'none',
    generator: null,
    offersClinician: false,
    suggestedQuestions: [],
    clinicianNote: null,
    ...fields,
  };
}

function emitHeldAnswer(socket, request) {
  const answer = buildMessage(request, { reviewStatus: 'held' });
  socket.emit('message:held', answer);
  return answer;
}

function emitStreamedAnswer(socket, request) {
  const { clientId, conversationId } = request;
  const answer = buildMessage(request, {
    text: ANSWER_DELTAS.join(''),
    reasoning: 'Compared your last two ferritin results.',
    generator: 'built_in',
  });
  ANSWER_DELTAS.forEach(text =>
    socket.emit('message:delta', { clientId, conversationId, text }),
  );
  socket.emit('message:done', answer);
  return answer;
}

/** Holds a question that contains "start", "stop" or "dose", and streams one fixed answer otherwise. */
function attachScriptedAdvisor(socket) {
  socket.on('message:send', (payload, acknowledge) => {
    const request = { conversationId: randomUUID(), ...payload };
    const emitAnswer = HELD_QUESTION_PATTERN.test(request.text)
      ? emitHeldAnswer
      : emitStreamedAnswer;
    const question = buildMessage(request, {
      role: 'user',
      text: request.text,
    });
    const answer = emitAnswer(socket, request);
    acknowledge?.({ question, answer });
  });
}

module.exports = { attachScriptedAdvisor };
