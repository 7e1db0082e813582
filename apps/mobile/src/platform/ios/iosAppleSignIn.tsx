import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../ui/tokens';
import type { AppleSignIn } from '../AppleSignIn';
import { isAppleCancellation, toAppleCredential } from './appleSignInMapping';

export const iosAppleSignIn: AppleSignIn = {
  Button: ({ onPress }) => (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={radius.button}
      style={styles.button}
      onPress={() => onPress()}
    />
  ),

  async requestCredential() {
    try {
      // The library generates the nonce, and sends its SHA-256 to Apple.
      const response = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      });
      return toAppleCredential(response);
    } catch (error) {
      if (isAppleCancellation(error)) return null;
      throw error;
    }
  },
};

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.button } });
