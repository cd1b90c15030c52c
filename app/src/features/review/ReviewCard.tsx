import { dismissReviewEntry, type ReviewEntry, type ReviewKindName } from '@retail/core/services/review';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type MenuAction } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import type { IconName } from '../../theme/tokens';

export interface EntryCardProps<Kind extends ReviewKindName> {
  entry: ReviewEntry<Kind>;
}

interface ReviewCardProps {
  entry: ReviewEntry;
  icon: IconName;
  /** Names the problem. */
  title: string;
  /** Names the records and the figures. */
  message: string;
  /** What "Details" offers above the dismissal, such as the documents concerned. */
  links?: readonly MenuAction[];
  /** Replaces the usual label of the dismissal. */
  dismissalLabel?: string;
  /** The button that repairs the problem. */
  children?: ReactNode;
}

/** The layout of every entry of "Needs review". */
export function ReviewCard({
  entry,
  icon,
  title,
  message,
  links = [],
  dismissalLabel,
  children,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation('review');
  const { requestConfirmation } = useDialogs();
  const [showsDetails, setShowsDetails] = useState(false);
  const { runCommand: dismissEntry } = useCommand(dismissReviewEntry);

  async function confirmDismissal(): Promise<void> {
    const options = { title, message: t('dismissal.message'), confirmLabel: t('dismissal.confirm') };
    if (await requestConfirmation(options)) dismissEntry({ kind: entry.kind, key: entry.key, subject: message });
  }

  return (
    <Card>
      <Column gap="sm">
        <Row>
          <Icon name={icon} color="warning" />
          <Column grow>
            <Text variant="subtitle" bold>
              {title}
            </Text>
          </Column>
        </Row>
        <Text color="secondaryText">{message}</Text>
        <Row>
          {children}
          <Button variant="text" label={t('details')} onPress={() => setShowsDetails(true)} />
        </Row>
      </Column>
      {showsDetails && (
        <ActionSheet
          title={title}
          actions={[
            ...links,
            { label: dismissalLabel ?? t('dismissal.action'), icon: 'check', onPress: () => void confirmDismissal() },
          ]}
          onDismiss={() => setShowsDetails(false)}
        />
      )}
    </Card>
  );
}
