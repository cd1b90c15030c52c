import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { IconButton } from './IconButton';

interface StepperProps {
  itemName: string;
  onStep: (step: 1 | -1) => void;
  /** True when a step down removes the line. */
  removesLine?: boolean;
  style?: ViewStyle;
  /** Shown between the buttons. */
  children?: ReactNode;
}

/** The buttons that change a line's quantity by one. Plus is on the right in both languages. */
export function Stepper({ itemName: name, onStep, removesLine, style, children }: StepperProps): ReactElement {
  const { t } = useTranslation('sales', { keyPrefix: 'line' });
  const flexDirection = usePreferences().direction === 'rtl' ? 'row' : 'row-reverse';
  return (
    <View style={[{ flexDirection, alignItems: 'center' }, style]}>
      <IconButton icon="plus" color="primary" label={t('increase', { name })} onPress={() => onStep(1)} />
      {children}
      <IconButton
        icon={removesLine ? 'trash-can-outline' : 'minus'}
        color="primary"
        label={t(removesLine ? 'remove' : 'decrease', { name })}
        onPress={() => onStep(-1)}
      />
    </View>
  );
}
