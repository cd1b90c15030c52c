import { addBusiness } from '@retail/core/services/profiles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useSessionState, useShop } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { ActivationGate } from '../licensing';
import { useOtherBusinesses } from './useOtherBusinesses';

function BusinessSection(): ReactElement {
  const { t } = useTranslation('profiles');
  const { settings } = useSessionState();
  const { reopenShop } = useShop();
  const { requestConfirmation } = useDialogs();
  const otherBusinesses = useOtherBusinesses();
  const { runCommand, isPending } = useCommand(addBusiness, { onSuccess: reopenShop });

  async function confirmAddition(): Promise<void> {
    if (await requestConfirmation({ title: t('unnamed'), message: t('addMessage'), confirmLabel: t('add') }))
      runCommand();
  }

  return (
    <Section title={t('businesses')}>
      <CardList>
        <ListRow icon="storefront-outline" title={settings.businessName} boldTitle>
          <Badge label={t('current')} />
        </ListRow>
        {otherBusinesses.map(({ fileName, name }) => (
          <ListRow key={fileName} icon="storefront-outline" title={name} boldTitle subtitle={t('switchHint')} />
        ))}
      </CardList>
      <Button
        variant="tonal"
        icon="plus"
        label={t('add')}
        onPress={() => void confirmAddition()}
        isPending={isPending}
      />
    </Section>
  );
}

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation('profiles');
  const canAddBusiness = usePermission(addBusiness.permission);
  return (
    <Screen title={t('title')}>
      <ActivationGate>
        <CardList>
          <ListRow
            icon="image-outline"
            title={t('letterhead')}
            subtitle={t('letterheadHint')}
            showsChevron
            onPress={() => navigation.navigate('Letterhead')}
          />
        </CardList>
        {canAddBusiness && <BusinessSection />}
      </ActivationGate>
    </Screen>
  );
}
