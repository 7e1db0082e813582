import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ComponentProps } from 'react';
import { FormTextField } from '../../ui/fields';
import { SwitchRow } from '../../ui/ListRow';
import { Column } from '../../ui/layout';

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Column gap="xs">
      <FormTextField
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        {...props}
      />
      <SwitchRow title="Show password" isOn={isVisible} onChange={setIsVisible} />
    </Column>
  );
}
