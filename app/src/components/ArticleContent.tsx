import { splitQuotedLabels, type GuideArticle, type GuideBlock } from '@retail/common/guide';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

function Paragraph({ text, grow }: { text: string; grow?: boolean }): ReactElement {
  return (
    <Text grow={grow}>
      {splitQuotedLabels(text).map((segment, index) => (
        <Text key={index} bold={segment.isLabel}>
          {segment.text}
        </Text>
      ))}
    </Text>
  );
}

function StepList({ steps }: { steps: string[] }): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.steps}>
      {steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <View style={[styles.stepNumber, { backgroundColor: colors.primaryContainer }]}>
            <Text color="primary" align="center" bold>
              {index + 1}
            </Text>
          </View>
          <Paragraph text={step} grow />
        </Row>
      ))}
    </Card>
  );
}

function AccessNote({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('guide');
  return (
    <Card>
      <Row>
        <Icon name="account-key-outline" color="primary" size={20} />
        <Text variant="label" color="primary" bold grow>
          {t('access')}
        </Text>
      </Row>
      <Paragraph text={text} />
    </Card>
  );
}

function Block({ block }: { block: GuideBlock }): ReactElement {
  if (typeof block === 'string') return <Paragraph text={block} />;
  return 'access' in block ? <AccessNote text={block.access} /> : <StepList steps={block.steps} />;
}

export function ArticleContent({ article }: { article: GuideArticle }): ReactElement {
  const { language } = usePreferences();
  const { title, body } = article[language];
  return (
    <Column gap="md">
      <Text role="heading" variant="headline" bold>
        {title}
      </Text>
      {body.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.md },
  stepNumber: { minWidth: 24, borderRadius: CORNER_RADIUS },
});
