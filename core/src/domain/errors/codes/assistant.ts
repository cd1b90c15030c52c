export type AssistantErrorCode = 'required';
