import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchInputProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInput
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color="secondaryText" />}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" color="secondaryText" label={t('clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
