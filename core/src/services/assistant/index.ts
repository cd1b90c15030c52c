export * from './askAssistant';
