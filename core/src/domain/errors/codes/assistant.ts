export type AssistantErrorCode = 'questionTooLong';
