import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldGroupContext } from './fieldRegistry';

interface CollapsibleFieldsProps {
  title?: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** The optional fields of a form. They stay mounted while collapsed, so an error in one expands the group. */
export function CollapsibleFields({
  title,
  isInitiallyExpanded = false,
  children,
}: CollapsibleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const expand = useCallback(() => setIsExpanded(true), []);
  const group = useMemo(() => ({ isExpanded, expand }), [isExpanded, expand]);
  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Text color="primary" bold>
          {title ?? t('moreDetails')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" size={22} />
      </Touchable>
      <Column gap="md" style={!isExpanded && styles.hidden}>
        <FieldGroupContext value={group}>{children}</FieldGroupContext>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  hidden: { display: 'none' },
});
