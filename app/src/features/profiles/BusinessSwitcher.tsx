import type { Shop } from '@retail/core/services/framework';
import { switchBusiness } from '@retail/core/services/profiles';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePlatform } from '../../hooks/usePlatform';
import { useOtherBusinesses } from './useOtherBusinesses';

interface BusinessSwitcherProps {
  label: string;
  /** Absent when the active database does not open. */
  currentShop?: Shop;
  onSwitch: () => void;
}

/** Renders nothing on a phone with one business. It works without activation, so an expired licence hides no data. */
export function BusinessSwitcher({ label, currentShop, onSwitch }: BusinessSwitcherProps): ReactElement | null {
  const { t } = useTranslation('profiles');
  const platform = usePlatform();
  const businesses = useOtherBusinesses();
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, error } = useMutation({
    mutationFn: (fileName: string) => switchBusiness(platform, fileName, currentShop),
    onSuccess: () => onSwitch(),
    gcTime: 0,
  });

  if (businesses.length === 0) return null;
  return (
    <>
      <Button variant="text" icon="swap-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('switchTitle')} onDismiss={() => setIsOpen(false)}>
          {error && <Banner tone="error" message={getErrorMessage(error)} />}
          <CardList>
            {businesses.map(({ fileName, name }) => (
              <ListRow
                key={fileName}
                icon="storefront-outline"
                title={name}
                boldTitle
                showsChevron
                onPress={() => mutate(fileName)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
