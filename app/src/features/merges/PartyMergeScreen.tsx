import { mergeParties, previewPartyMerge } from '@retail/core/services/merges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { FiguresRow } from './FiguresRow';
import { KeptRecordChoice } from './KeptRecordChoice';

export function PartyMergeScreen({ route }: ScreenProps<'PartyMerge'>): ReactElement {
  const { t } = useTranslation('merges');
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const id = useNewId();
  const [pair, setPair] = useState(route.params);
  const { runCommand, isPending } = useCommand(mergeParties, {
    onSuccess({ target }) {
      showToast(t('merged', { name: target.name }));
      navigation.goBack();
    },
  });

  return (
    <QueryScreen title={t('party.title')} query={useServiceQuery(previewPartyMerge, pair, { keepsPreviousData: true })}>
      {({ source, target, merged }) => (
        <Screen
          title={t('party.title')}
          footer={<Button label={t('action')} isPending={isPending} onPress={() => runCommand({ id, ...pair })} />}
        >
          <KeptRecordChoice
            source={source}
            target={target}
            onSwap={() => setPair({ sourceId: target.party.id, targetId: source.party.id })}
          />
          <Section title={t('after')}>
            <CardList>
              <FiguresRow figures={merged} />
            </CardList>
          </Section>
          <Text variant="label" color="secondaryText">
            {t('party.hint')}
          </Text>
        </Screen>
      )}
    </QueryScreen>
  );
}
