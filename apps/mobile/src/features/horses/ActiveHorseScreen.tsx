import { isCountedTowardLimit } from '@ride/client/horses/activeHorse';
import { updatePreferences } from '@ride/client/preferences/preferences';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { FormScreen } from '../../ui/screens';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { HorseAvatar } from './HorseAvatar';
import { describeHorse } from './horseText';
import { useVisibleHorses } from './useVisibleHorses';

export function ActiveHorseScreen({ navigation }: ScreenProps<'ActiveHorse'>) {
  const { database } = useAccountServices();
  const { account, today } = useRider();
  const horses = (useVisibleHorses().data ?? []).filter(isCountedTowardLimit);
  const [chosenId, setChosenId] = useState<string>();
  const selectedHorse = horses.find(({ id }) => id === chosenId) ?? horses.find(({ isLocked }) => !isLocked);
  const save = useAction({
    errorTitle: 'Couldn’t save your choice',
    run: (activeHorseId: string) => updatePreferences(database, { activeHorseId }),
    onSuccess: () => navigation.goBack(),
  });

  const footer = (
    <>
      {selectedHorse && (
        <Button
          label={`Keep ${selectedHorse.name} active`}
          isLoading={save.isPending}
          onPress={() => save.mutate(selectedHorse.id)}
        />
      )}
      <Button
        label="Keep them all with Premium"
        variant="plain"
        onPress={() => navigation.replace('Premium')}
      />
    </>
  );
  return (
    <FormScreen footer={footer}>
      <Text variant="heading" role="heading">
        Who are you riding most?
      </Text>
      <Text variant="detail" color="textSecondary">
        {account.premiumUntil === null ? 'Your trial has ended. ' : 'Your Premium has ended. '}
        The free plan has one active horse.
      </Text>
      <Column role="radiogroup" aria-label="Active horse" gap="md">
        {horses.map((horse) => {
          const isSelected = horse.id === selectedHorse?.id;
          return (
            <Touchable
              key={horse.id}
              role="radio"
              aria-label={horse.name}
              aria-checked={isSelected}
              onPress={() => setChosenId(horse.id)}
            >
              <Card variant="list">
                <ListRow
                  title={horse.name}
                  subtitle={describeHorse(horse, today)}
                  leading={<HorseAvatar horse={horse} size={52} />}
                  trailing={
                    isSelected ? (
                      <Icon source={CheckCircleIcon} color="primary" weight="fill" size={26} />
                    ) : (
                      <Icon source={CircleIcon} color="textSecondary" size={26} />
                    )
                  }
                />
              </Card>
            </Touchable>
          );
        })}
      </Column>
      <Text variant="caption" color="textSecondary">
        The others become read-only: their history and reminders stay, and co-riders can still record. To
        switch later, archive your active horse.
      </Text>
    </FormScreen>
  );
}
