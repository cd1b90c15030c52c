import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { usePermission } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { PartyList } from '../partyPicker';

export function PartiesScreen({ navigation }: ScreenProps<'Parties'>): ReactElement {
  const { t } = useTranslation(['parties', 'common']);
  const canManage = usePermission('parties.manage');
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<'customer' | 'supplier' | null>(null);

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={
        canManage && (
          <Button
            icon="plus"
            label={t(`add.${role ?? 'any'}`)}
            onPress={() => navigation.navigate('PartyForm', { type: role ?? undefined })}
          />
        )
      }
    >
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <ChipGroup
        options={[
          { value: null, label: t('common:all') },
          { value: 'customer', label: t('customers') },
          { value: 'supplier', label: t('suppliers') },
        ]}
        value={role}
        onChange={setRole}
      />
      <PartyList
        search={{ searchText, role }}
        onSelect={({ id }) => navigation.navigate('PartyDetail', { partyId: id })}
      />
    </Screen>
  );
}
