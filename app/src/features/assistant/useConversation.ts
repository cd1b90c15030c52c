import type { AssistResponse } from '@retail/common/api';
import { askAssistant } from '@retail/core/services/assistant';
import { useState } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { useServerCommand } from '../licensing';

/** Without `response` and `error`, the question is pending. */
export interface ConversationTurn {
  question: string;
  response?: AssistResponse;
  error?: unknown;
}

export interface Conversation {
  turns: ConversationTurn[];
  isPending: boolean;
  askQuestion: (question: string) => void;
  /** Asks a failed question again, at the end of the conversation. */
  retryTurn: (turn: ConversationTurn) => void;
  clearConversation: () => void;
}

function isTurnPending({ response, error }: ConversationTurn): boolean {
  return !response && !error;
}

export function useConversation(screen: string | undefined): Conversation {
  const [turns, setTurns] = useState<ConversationTurn[]>([]);
  const completeTurn = (outcome: Omit<ConversationTurn, 'question'>): void =>
    setTurns((current) => current.map((turn) => (isTurnPending(turn) ? { ...turn, ...outcome } : turn)));
  const { runCommand, isPending } = useCommand(useServerCommand(askAssistant), {
    onSuccess: (response) => completeTurn({ response }),
    onError: (error) => completeTurn({ error }),
  });

  function sendQuestion(question: string, previousTurns: ConversationTurn[]): void {
    setTurns([...previousTurns, { question }]);
    runCommand({ question, screen });
  }

  return {
    turns,
    isPending,
    askQuestion: (question) => sendQuestion(question, turns),
    retryTurn: (failedTurn) =>
      sendQuestion(
        failedTurn.question,
        turns.filter((turn) => turn !== failedTurn),
      ),
    clearConversation: () => setTurns([]),
  };
}
