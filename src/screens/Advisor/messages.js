/** A question and its answer share a client id, which is known before the server replies. */
export function getMessageKey({ clientId, role }) {
  return `${clientId}:${role}`;
}

/** Orders the states that a message passes through, so that a stale copy never wins. */
function getProgress({ status, reviewStatus }) {
  if (status === 'unsent') {
    return 0;
  }
  if (status === 'pending' || status === 'failed') {
    return 1;
  }
  return reviewStatus === 'held' ? 2 : 3;
}

/**
 * Combines `storedMessages` (newest first) with those that this screen sent or received
 * (oldest first). Returns them newest first.
 */
export function mergeMessages(storedMessages, liveMessages) {
  const messages = [...storedMessages];
  const sentClientIds = new Set(
    liveMessages
      .filter(({ role }) => role === 'user')
      .map(({ clientId }) => clientId),
  );
  // A message that was refused, or is on a page that is not loaded, keeps its sending order.
  let insertionIndex = 0;
  for (const message of [...liveMessages].reverse()) {
    const index = messages.findIndex(
      stored => getMessageKey(stored) === getMessageKey(message),
    );
    if (index === -1) {
      messages.splice(insertionIndex, 0, message);
      insertionIndex += 1;
      continue;
    }
    if (getProgress(message) >= getProgress(messages[index])) {
      messages[index] = message;
    }
    if (sentClientIds.has(message.clientId)) {
      insertionIndex = index + 1;
    }
  }
  return messages;
}

/** Returns the answer to show for a refused or undelivered question. */
export function createUnsentAnswer(clientId, error) {
  const urgentText = error.details?.urgentText;
  return urgentText
    ? { clientId, role: 'assistant', status: 'urgent', text: urgentText }
    : { clientId, role: 'assistant', status: 'unsent', error };
}

/** Whether the server never acknowledged the question of this answer. */
export function isUndelivered(answer) {
  return answer.error?.code === 'network_error';
}

export function isTooLongError(error) {
  return error?.code === 'message_too_long';
}
