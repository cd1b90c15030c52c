import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AssistantScreen } from './AssistantScreen';

export type AssistantRoutes = {
  /** `screen` is the route name of the screen that the user asks about. */
  Assistant: { screen?: string } | undefined;
};

export const assistantScreens: ScreenDefinitions<AssistantRoutes> = {
  Assistant: {
    getComponent: () => AssistantScreen,
    permission: 'ai.assist',
    menuEntry: {
      section: 'tools',
      order: 70,
      icon: 'chat-question-outline',
      getLabel: (t) => t('assistant:title'),
    },
  },
};
