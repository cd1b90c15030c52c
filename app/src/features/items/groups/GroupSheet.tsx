import { saveItemGroup } from '@retail/core/services/items';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../../components/NameSheet';

type GroupSheetProps = Pick<ComponentProps<typeof NameSheet>, 'record' | 'onSave' | 'onDismiss'>;

export function GroupSheet(props: GroupSheetProps): ReactElement {
  const { t } = useTranslation('items', { keyPrefix: 'groups' });
  return <NameSheet {...props} title={t(props.record ? 'rename' : 'new')} label={t('name')} command={saveItemGroup} />;
}
