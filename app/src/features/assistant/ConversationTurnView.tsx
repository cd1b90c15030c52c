import type { AssistResponse } from '@retail/common/api';
import { GUIDE_ARTICLES } from '@retail/common/guide';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { CORNER_RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { ConversationTurn } from './useConversation';

function Answer({ answer, articleIds }: AssistResponse): ReactElement {
  const navigation = useAppNavigation();
  const { language, direction } = usePreferences();
  // Answers are Arabic in both languages of the app.
  const align = direction === 'rtl' ? 'start' : 'end';
  // A newer server can cite an article that this version of the app lacks.
  const articles = articleIds.flatMap((articleId) => GUIDE_ARTICLES.filter(({ id }) => id === articleId));
  return (
    <Card style={styles.answer}>
      {compact(answer.split('\n')).map((paragraph, index) => (
        <Text key={index} selectable align={align} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
      <Row wrap style={styles.links}>
        {articles.map((article) => (
          <Chip
            key={article.id}
            icon="book-open-variant-outline"
            label={article[language].title}
            onPress={() => navigation.push('GuideArticle', { articleId: article.id })}
          />
        ))}
      </Row>
    </Card>
  );
}

interface ConversationTurnViewProps {
  turn: ConversationTurn;
  canRetry: boolean;
  onRetry: () => void;
}

export function ConversationTurnView({
  turn: { question, response, error },
  canRetry,
  onRetry,
}: ConversationTurnViewProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  return (
    <Column gap="sm" aria-live="polite">
      <View style={[styles.question, { backgroundColor: colors.primaryContainer }]}>
        <Text selectable>{question}</Text>
      </View>
      {response && <Answer {...response} />}
      {!!error && (
        <Banner tone="error" message={getErrorMessage(error)}>
          <Button variant="text" label={t('common:retry')} onPress={onRetry} disabled={!canRetry} />
        </Banner>
      )}
      {!response && !error && (
        <Row>
          <ActivityIndicator color={colors.primary} />
          <Text color="secondaryText">{t('thinking')}</Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'flex-end', maxWidth: '85%', borderRadius: CORNER_RADIUS, padding: SPACING.md },
  answer: { marginEnd: SPACING.xl },
  paragraph: { marginBottom: SPACING.sm },
  links: { rowGap: 0 },
});
