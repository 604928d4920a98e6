import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { v4 as createId } from 'uuid';
import { useGetMessagesInfiniteQuery } from '../../api/advisor';
import { baseApi } from '../../api/baseApi';
import { getPageItems } from '../../api/pagination';
import { emitWithAck, useSocketEvent } from '../../api/socket';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { SESSION_ERROR_CODES } from '../../store/session';
import {
  createUnsentAnswer,
  getMessageKey,
  isUndelivered,
  mergeMessages,
} from './messages';

const ACCOUNT_ERROR_CODES = ['membership_lapsed', ...SESSION_ERROR_CODES];

/** A conversation's messages, newest first. Without `storedConversationId` it starts a new one. */
export function useConversation(socket, storedConversationId) {
  const { t } = useTranslation('advisor');
  const dispatch = useDispatch();
  const { showMessage } = useFlashMessage();
  const [conversationId] = useState(() => storedConversationId ?? createId());
  const [isStored, setIsStored] = useState(Boolean(storedConversationId));
  const [liveMessages, setLiveMessages] = useState(new Map());
  const messagesQuery = useGetMessagesInfiniteQuery(
    isStored ? conversationId : skipToken,
  );
  const storedPages = messagesQuery.currentData;

  const messages = useMemo(
    () =>
      mergeMessages(storedPages ? getPageItems(storedPages) : [], [
        ...liveMessages.values(),
      ]),
    [storedPages, liveMessages],
  );

  const putMessages = useCallback((...newMessages) => {
    const entries = newMessages.map(message => [
      getMessageKey(message),
      message,
    ]);
    setLiveMessages(current => new Map([...current, ...entries]));
  }, []);

  /** Sends a new question, or resends the one with `clientId`. Resolves to the error, if any. */
  const sendQuestion = useCallback(
    async ({ clientId = createId(), text, markerCode, asksClinician }) => {
      const payload = {
        clientId,
        conversationId,
        text,
        markerCode,
        asksClinician,
      };
      putMessages(
        { ...payload, role: 'user', status: 'pending' },
        { clientId, role: 'assistant', status: 'pending' },
      );
      const { error, question, answer } = await emitWithAck(
        socket,
        'message:send',
        payload,
      );
      if (!error) {
        putMessages(question, answer);
        setIsStored(true);
        return undefined;
      }
      putMessages(createUnsentAnswer(clientId, error));
      if (ACCOUNT_ERROR_CODES.includes(error.code)) {
        dispatch(baseApi.util.invalidateTags(['Account']));
      }
      return error;
    },
    [conversationId, dispatch, putMessages, socket],
  );

  function findQuestion(answer) {
    return messages.find(
      ({ clientId, role }) => clientId === answer.clientId && role === 'user',
    );
  }

  function receiveAnswer(answer) {
    // An answer to a question from another device arrives with that question, by refetch.
    const isRelated = findQuestion(answer) || answer.generator === 'clinician';
    if (answer.conversationId !== conversationId || !isRelated) {
      return;
    }
    putMessages(answer);
    // An earlier answer changes in place, which is usually out of view.
    const isDecided = !['none', 'held'].includes(answer.reviewStatus);
    if (isDecided && answer.clientId !== messages[0].clientId) {
      showMessage(t('answer.earlierDecided'));
    }
  }

  useSocketEvent(socket, 'message:done', receiveAnswer);
  useSocketEvent(socket, 'message:held', receiveAnswer);
  useSocketEvent(socket, 'connect', () =>
    messages
      .filter(isUndelivered)
      .forEach(answer => sendQuestion(findQuestion(answer))),
  );

  return { messages, messagesQuery, findQuestion, sendQuestion };
}
