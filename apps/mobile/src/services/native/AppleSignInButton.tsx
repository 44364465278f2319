import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import type { Services } from '..';
import { requestAppleCredential } from './appleSignIn';
import type { AppConfig } from './config';
import { SignInPressable } from './SignInPressable';
import { system } from './system';

export function createAppleSignInButton(config: AppConfig): Services['SignInButton'] {
  return function AppleSignInButton({ label, isBusy, onPress }): ReactElement {
    const { i18n } = useTranslation();
    const colorScheme = useColorScheme();
    const handlePress = (): void => onPress((nonce) => requestAppleCredential(config, nonce));

    if (Platform.OS !== 'ios' || isBusy || !system.locale.startsWith(i18n.language)) {
      return <SignInPressable label={label} isBusy={isBusy} onPress={handlePress} />;
    }
    return (
      <AppleButton
        buttonStyle={colorScheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
        buttonType={AppleButton.Type.SIGN_IN}
        cornerRadius={12}
        style={styles.button}
        onPress={handlePress}
      />
    );
  };
}

const styles = StyleSheet.create({ button: { height: 56 } });
