import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../theme/tokens';
import { CardList } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'onDismiss' | 'children'> {
  actions: readonly MenuAction[];
}

/** Lists `actions` below `children`. `onDismiss` is called before the selected action. */
export function ActionSheet({ title, actions, onDismiss, children }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {children}
      <CardList>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            iconColor={isDestructive ? 'error' : 'primary'}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}

/** A header button that lists secondary actions. `false` entries are skipped, and an empty menu renders nothing. */
export function ActionMenu({ actions }: { actions: readonly (MenuAction | false)[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = compact(actions);
  if (availableActions.length === 0) return null;
  return (
    <>
      <IconButton icon="dots-vertical" label={t('moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={t('moreActions')} actions={availableActions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
