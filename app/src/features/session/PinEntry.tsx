import { BusinessRuleError, type AccessRule, type User } from '@retail/core/domain';
import {
  getLockoutSeconds,
  isDatabaseUnreadable,
  listUserChoices,
  PIN_LENGTH,
  verifyPin,
} from '@retail/core/services/startup';
import { useMutation, useQuery } from '@tanstack/react-query';
import { range, sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Keypad } from '../../components/Keypad';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useShop } from '../../hooks/useSession';
import { useColors } from '../../theme/useColors';

const MAX_WRAPPING_USER_COUNT = 6;

interface PinEntryProps {
  /** Which users can be chosen. */
  userRule: AccessRule;
  initialUserId?: string | null;
  submitLabel?: string;
  onVerify: (user: User) => void;
}

function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation('startup');
  const colors = useColors();
  return (
    <Row accessible aria-label={t('enteredDigits', { digitCount })} gap="lg" justify="center" style={styles.dots}>
      {range(Math.max(PIN_LENGTH.min, digitCount)).map((index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: colors.primary },
            index < digitCount && { backgroundColor: colors.primary },
          ]}
        />
      ))}
    </Row>
  );
}

/** A user picker and a PIN keypad, with the lockout countdown. */
export function PinEntry({ userRule, initialUserId, submitLabel, onVerify }: PinEntryProps): ReactElement {
  const { t } = useTranslation(['startup', 'common', 'errors']);
  const { shop } = useShop();
  const getErrorMessage = useErrorMessage();
  const [chosenUserId, setChosenUserId] = useState(initialUserId);
  const [pin, setPin] = useState('');

  const { data: users = [] } = useQuery({
    queryKey: ['userChoices', userRule],
    queryFn: () => listUserChoices(shop, userRule),
    throwOnError: isDatabaseUnreadable,
  });
  const { data: lockoutSeconds = 0 } = useQuery({
    queryKey: ['lockoutSeconds'],
    queryFn: () => getLockoutSeconds(shop),
    refetchInterval: ({ state }) => (state.data ? 1000 : false),
  });
  const userId = (users.find(({ id }) => id === chosenUserId) ?? users[0])?.id ?? '';
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => verifyPin(shop, { userId, pin }),
    onSuccess: (user) => onVerify(user),
    onSettled: () => setPin(''),
    // With an unreadable database nobody can sign in, so the error goes to `CrashScreen`, which offers a restore.
    throwOnError: isDatabaseUnreadable,
    gcTime: 0,
  });

  const isExpiredLockout = error instanceof BusinessRuleError && error.code === 'pinLockedOut';
  const attemptError = error && !isExpiredLockout ? getErrorMessage(error) : null;
  const errorText = lockoutSeconds > 0 ? t('errors:pinLockedOut', { seconds: lockoutSeconds }) : attemptError;
  // More than one line of users would push the keypad off the screen.
  const scrollsUsers = useIsShortScreen() || users.length > MAX_WRAPPING_USER_COUNT;
  const orderedUsers = scrollsUsers ? sortBy(users, [({ id }) => id !== initialUserId]) : users;

  return (
    <Column gap="md" style={styles.container}>
      <ChipRow centered scrolls={scrollsUsers}>
        {orderedUsers.map(({ id, name }) => (
          <View key={id} style={styles.user}>
            <Chip
              label={name}
              icon="account-outline"
              isSelected={id === userId}
              onPress={() => {
                setChosenUserId(id);
                setPin('');
                reset();
              }}
            />
          </View>
        ))}
      </ChipRow>
      <PinDots digitCount={pin.length} />
      <Text aria-live="polite" variant="label" color={errorText ? 'error' : 'secondaryText'} align="center">
        {errorText ?? t('enterPin')}
      </Text>
      <Keypad
        onKeyPress={(digit) => setPin((digits) => (digits + digit).slice(0, PIN_LENGTH.max))}
        onBackspace={() => setPin((digits) => digits.slice(0, -1))}
      />
      <Button
        label={submitLabel ?? t('common:confirm')}
        onPress={mutate}
        isPending={isPending}
        disabled={pin.length < PIN_LENGTH.min || lockoutSeconds > 0 || isPending}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  // One long name must not hide the other users.
  user: { maxWidth: 170 },
  dots: { height: 24 },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
});
