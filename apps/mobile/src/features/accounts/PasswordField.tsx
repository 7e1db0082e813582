import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../ui/fields';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      accessory={
        <View style={styles.visibilityButton}>
          <IconButton
            icon={isVisible ? EyeSlashIcon : EyeIcon}
            label={isVisible ? 'Hide password' : 'Show password'}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ visibilityButton: { marginRight: -spacing.md } });
