import type { AssistResponse } from '@retail/common/api';
import { askAssistant } from '@retail/core/services/assistant';
import { useState } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { useServerCommand } from '../licensing';

/** Without `response` and `error`, the question is pending. */
export interface Exchange {
  question: string;
  response?: AssistResponse;
  error?: unknown;
}

export interface Conversation {
  exchanges: Exchange[];
  isPending: boolean;
  askQuestion: (question: string) => void;
  /** Asks a failed question again, at the end of the conversation. */
  retryExchange: (exchange: Exchange) => void;
  clearConversation: () => void;
}

function isExchangePending({ response, error }: Exchange): boolean {
  return !response && !error;
}

export function useConversation(screen: string | undefined): Conversation {
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const completeExchange = (outcome: Omit<Exchange, 'question'>): void =>
    setExchanges((current) =>
      current.map((exchange) => (isExchangePending(exchange) ? { ...exchange, ...outcome } : exchange)),
    );
  const { runCommand, isPending } = useCommand(useServerCommand(askAssistant), {
    onSuccess: (response) => completeExchange({ response }),
    onError: (error) => completeExchange({ error }),
  });

  function sendQuestion(question: string, previousExchanges: Exchange[]): void {
    setExchanges([...previousExchanges, { question }]);
    runCommand({ question, screen });
  }

  return {
    exchanges,
    isPending,
    askQuestion: (question) => sendQuestion(question, exchanges),
    retryExchange: (failed) =>
      sendQuestion(
        failed.question,
        exchanges.filter((exchange) => exchange !== failed),
      ),
    clearConversation: () => setExchanges([]),
  };
}
