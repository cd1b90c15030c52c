import { getLocalDateTime, type DocumentLink, type PostedDocument } from '@retail/core/domain';
import { findVoidDetails } from '@retail/core/services/documents';
import type { StoredDocument } from '@retail/core/services/framework';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { Banner } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useDocumentName } from './useDocumentName';
import { useVoidActions } from './useVoidActions';
import { ReplacementBanner, VoidedBanner } from './VersionBanners';

interface DocumentScreenProps extends StoredDocument {
  children: ReactNode;
  footer?: ReactNode;
  /** Icon buttons beside the date. In the header they would cut off the document's number on a narrow phone. */
  actions?: ReactNode;
  /** Listed before the void actions. */
  menuActions?: readonly (MenuAction | false)[];
  /** Opens the document's form with its values, and with `corrects` as a route parameter. */
  onCorrect?: (corrects: DocumentLink) => void;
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

/** The frame of every document's view: its name, date, user and status, and the actions that correct and void it. */
export function DocumentScreen(props: DocumentScreenProps): ReactElement {
  const { document, status, menuActions = [], onCorrect } = props;
  const { t } = useTranslation('documents');
  const getDocumentName = useDocumentName();
  const { data: voidDetails } = useServiceQuery(findVoidDetails, document.id, { enabled: status === 'voided' });
  const voidActions = useVoidActions({ document, status, isReplaced: !!voidDetails?.replacement, onCorrect });

  return (
    <Screen
      title={getDocumentName(document)}
      footer={props.footer}
      actions={<ActionMenu actions={[...menuActions, ...voidActions.actions]} />}
    >
      {status === 'voided' && <VoidedBanner details={voidDetails} />}
      {status === 'duplicate' && <Banner tone="warning" message={t('duplicateBanner')} />}
      {document.replaces && <ReplacementBanner original={document.replaces} />}
      <Row gap="xs">
        <PostingDetails document={document} />
        {props.actions}
      </Row>
      {props.children}
      {voidActions.sheet}
    </Screen>
  );
}
