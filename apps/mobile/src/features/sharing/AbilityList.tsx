import type { AccessRole } from '@ride/core/access/access';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text, useFontStyle } from '../../ui/Text';
import { sizes } from '../../ui/tokens';
import { listAbilities } from './shareText';

export function AbilityList({ role, horseName }: { role: AccessRole; horseName: string | null }) {
  const { lineHeight } = useFontStyle('detail');
  return (
    <Column gap="sm">
      {listAbilities(role, horseName).map((ability) => (
        <Row key={ability} gap="sm" align="flex-start">
          <Column justify="center" style={{ height: lineHeight }}>
            <Icon source={CheckIcon} color="primary" size={sizes.smallIcon} weight="bold" />
          </Column>
          <Column fill>
            <Text variant="detail">{ability}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
