import { canRequestVoid, getLocalDateTime, type PostedDocument } from '@retail/core/domain';
import { findVoidDetails } from '@retail/core/services/documents';
import type { StoredDocument } from '@retail/core/services/framework';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { Banner } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useDocumentName } from './useDocumentName';
import { VoidSheet } from './VoidSheet';

interface DocumentScreenProps extends StoredDocument {
  children: ReactNode;
  footer?: ReactNode;
  /** Icon buttons beside the date. In the header they would cut off the document's number on a narrow phone. */
  actions?: ReactNode;
  /** Listed before the void actions. */
  menuActions?: readonly (MenuAction | false)[];
  /** Opens a prefilled copy of the document, which is already voided when this is called. */
  onReissue?: () => void;
}

function VoidedBanner({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatInstant } = useFormat();
  const { data: details } = useServiceQuery(findVoidDetails, documentId);
  const message = details
    ? t('voidedBanner', { ...details, time: formatInstant(details.postedAt) })
    : t('statuses.voided');
  return <Banner tone="error" message={message} />;
}

function PostingDetails({ document }: { document: PostedDocument }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate, formatTime, formatInstant } = useFormat();
  const { businessDate, postedAt, userName } = document;
  const isBackdated = getLocalDateTime(usePlatform().clock, postedAt).date !== businessDate;
  const time = isBackdated ? t('enteredAt', { time: formatInstant(postedAt) }) : formatTime(postedAt);
  return (
    <Column grow>
      <Row wrap style={{ rowGap: 0 }}>
        <Text variant="label">{formatDate(businessDate)}</Text>
        <Text variant="label" color="secondaryText">
          {time}
        </Text>
      </Row>
      <Text variant="label" color="secondaryText">
        {t('postedBy', { userName })}
      </Text>
    </Column>
  );
}

/** The frame of every document's view: its name, date, user and status, and the actions that void it. */
export function DocumentScreen(props: DocumentScreenProps): ReactElement {
  const { document, status, menuActions = [], onReissue } = props;
  const { t } = useTranslation('documents');
  const getDocumentName = useDocumentName();
  const [voidMode, setVoidMode] = useState<'void' | 'voidAndReissue' | null>(null);
  const { user } = useSessionState();
  const canVoid = status !== 'voided' && canRequestVoid(user, document);

  const voidActions: (MenuAction | false)[] = [
    !!onReissue &&
      status === 'voided' && { label: t('void.reissue'), icon: 'file-replace-outline', onPress: onReissue },
    !!onReissue &&
      canVoid && {
        label: t('void.reissueAction'),
        icon: 'file-replace-outline',
        onPress: () => setVoidMode('voidAndReissue'),
      },
    canVoid && { label: t('void.action'), icon: 'cancel', isDestructive: true, onPress: () => setVoidMode('void') },
  ];

  return (
    <Screen
      title={getDocumentName(document)}
      footer={props.footer}
      actions={<ActionMenu actions={[...menuActions, ...voidActions]} />}
    >
      {status === 'voided' && <VoidedBanner documentId={document.id} />}
      {status === 'duplicate' && <Banner tone="warning" message={t('duplicateBanner')} />}
      <Row gap="xs">
        <PostingDetails document={document} />
        {props.actions}
      </Row>
      {props.children}
      {voidMode && (
        <VoidSheet
          document={document}
          onReissue={voidMode === 'voidAndReissue' ? onReissue : undefined}
          onDismiss={() => setVoidMode(null)}
        />
      )}
    </Screen>
  );
}
