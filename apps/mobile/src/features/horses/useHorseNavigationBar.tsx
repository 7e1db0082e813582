import type { LockableHorse } from '@ride/client/horses/activeHorse';
import type { ColorName } from '@ride/core/design/colors';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useLayoutEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { useHorseActions } from './useHorseActions';

function OwnerButtons({ horse, color }: { horse: LockableHorse; color: ColorName }) {
  const navigation = useAppNavigation();
  const { showMenu } = useHorseActions(horse);
  return (
    <Row>
      {!horse.isLocked && !horse.isArchived && (
        <IconButton
          icon={PencilSimpleIcon}
          label="Edit horse"
          variant="plain"
          color={color}
          onPress={() => navigation.navigate('HorseForm', { horseId: horse.id })}
        />
      )}
      <IconButton
        icon={DotsThreeCircleIcon}
        label="More actions"
        variant="plain"
        color={color}
        onPress={showMenu}
      />
    </Row>
  );
}

/** The bar is clear with white controls over the hero, and opaque with the horse's name below it. */
export function useHorseNavigationBar(horse: LockableHorse, isOverHero: boolean): void {
  const navigation = useAppNavigation();
  const colors = useColors();

  useLayoutEffect(() => {
    const color = isOverHero ? 'onHero' : 'text';
    navigation.setOptions({
      title: isOverHero ? '' : horse.name,
      headerTintColor: colors[color],
      headerStyle: { backgroundColor: isOverHero ? 'transparent' : colors.background },
      headerRight: horse.roles.includes('owner')
        ? () => <OwnerButtons horse={horse} color={color} />
        : undefined,
    });
    // The not-found state replaces the hero when the horse is deleted or revoked.
    return () => navigation.setOptions({ title: '', headerTintColor: colors.text, headerRight: undefined });
  }, [navigation, colors, horse, isOverHero]);
}
