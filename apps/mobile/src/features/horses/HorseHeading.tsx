import type { Horse } from '@ride/core/horses/horse';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { HorseAvatar } from './HorseAvatar';
import { hasLongName } from './horseText';

/** Names the horse that a screen or card is about. `accessory` is shown opposite the name. */
export function HorseHeading({ horse, accessory }: { horse: Horse; accessory?: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <HorseAvatar horse={horse} />}
      <Column fill>
        <Text variant={hasLongName(horse) && !isLargeText ? 'headline' : 'title'} role="heading">
          {horse.name}
        </Text>
      </Column>
      {accessory}
    </Row>
  );
}
