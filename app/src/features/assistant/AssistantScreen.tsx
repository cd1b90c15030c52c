import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Banner } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { SPACING } from '../../theme/tokens';
import { ActivationGate, OfflineState, useIsActivated } from '../licensing';
import { ConversationTurnView } from './ConversationTurnView';
import { QuestionInput } from './QuestionInput';
import { useConversation } from './useConversation';

const EXAMPLE_NAMES = ['creditSale', 'closeShift', 'forgottenPin'] as const;

function Introduction({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const { t } = useTranslation('assistant');
  return (
    <EmptyState icon="chat-question-outline" title={t('empty.title')} message={t('empty.message')}>
      <Column>
        {EXAMPLE_NAMES.map((name) => (
          <Chip key={name} label={t(`examples.${name}`)} onPress={() => onAsk(t(`examples.${name}`))} />
        ))}
      </Column>
    </EmptyState>
  );
}

export function AssistantScreen({ route }: ScreenProps<'Assistant'>): ReactElement {
  const { t } = useTranslation(['assistant', 'licensing']);
  const isOnline = useIsOnline();
  const isActivated = useIsActivated();
  const { turns, isPending, askQuestion, retryTurn, clearConversation } = useConversation(route.params?.screen);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isEmpty = turns.length === 0;
  const canSend = isOnline && !isPending;

  // Scrolls to the top of the last turn, not its end, because an answer can be taller than the screen.
  function scrollToStart({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={
        !isEmpty && (
          <IconButton icon="chat-plus-outline" label={t('clear')} onPress={clearConversation} disabled={isPending} />
        )
      }
      footer={isActivated && <QuestionInput canSend={canSend} onSend={askQuestion} />}
    >
      <ActivationGate>
        <ScrollView
          ref={scrollViewRef}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          {isEmpty && (isOnline ? <Introduction onAsk={askQuestion} /> : <OfflineState />)}
          {turns.map((turn, index) => (
            <View key={index} onLayout={(event) => index === turns.length - 1 && scrollToStart(event)}>
              <ConversationTurnView turn={turn} canRetry={canSend} onRetry={() => retryTurn(turn)} />
            </View>
          ))}
          {!isEmpty && !isOnline && <Banner tone="warning" message={t('licensing:offline.title')} />}
        </ScrollView>
      </ActivationGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.lg },
});
