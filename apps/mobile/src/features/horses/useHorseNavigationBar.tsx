import type { LockableHorse } from '@ride/client/horses/activeHorse';
import type { ColorName } from '@ride/core/design/colors';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useLayoutEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useStackScreenOptions } from '../../navigation/useStackScreenOptions';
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

/**
 * The bar is clear with white controls over the hero, and opaque with the horse's name below it.
 * Without `horse` it is an ordinary bar, above the loading, error or not-found state.
 */
export function useHorseNavigationBar(horse: LockableHorse | undefined, isOverHero: boolean): void {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { statusBarStyle } = useStackScreenOptions();

  useLayoutEffect(() => {
    const color = isOverHero ? 'onHero' : 'text';
    navigation.setOptions({
      title: horse && !isOverHero ? horse.name : '',
      headerTransparent: horse !== undefined,
      statusBarStyle: isOverHero ? 'light' : statusBarStyle,
      headerTintColor: colors[color],
      headerStyle: { backgroundColor: isOverHero ? 'transparent' : colors.background },
      headerRight: horse?.roles.includes('owner')
        ? () => <OwnerButtons horse={horse} color={color} />
        : undefined,
    });
  }, [navigation, colors, statusBarStyle, horse, isOverHero]);
}
