import { IconBadge } from '../../ui/badges';
import type { IconSource } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

const BADGE_SIZE = 56;

export function FormHeading({ icon, title, message }: { icon: IconSource; title: string; message: string }) {
  return (
    <Column gap="lg">
      <IconBadge icon={icon} size={BADGE_SIZE} />
      <Column gap="xs">
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Column>
  );
}
