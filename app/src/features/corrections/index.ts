export { EffectList } from './EffectList';
export { MoneyQuestionSection } from './MoneyQuestionSection';
export { previewBothAnswers } from './previewBothAnswers';
export { correctionsScreens, type CorrectionsRoutes } from './routes';
export { usePostingCommand } from './usePostingCommand';
