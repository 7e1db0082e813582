import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';

interface CheckRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({ isChecked, onChange, ...rowProps }: CheckRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)}>
      <ListRow
        {...rowProps}
        trailing={
          isChecked ? (
            <Icon source={CheckCircleIcon} color="primary" weight="fill" size={26} />
          ) : (
            <Icon source={CircleIcon} color="textSecondary" size={26} />
          )
        }
      />
    </Touchable>
  );
}
