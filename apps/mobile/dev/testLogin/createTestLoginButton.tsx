import { useState, type ComponentProps, type ReactElement } from 'react';
import type { RequestCredential, Services } from '../../src/services';
import { SignInPressable } from '../../src/services/native/SignInPressable';
import { createTestCredential, listTestLogins, type Network } from './testLoginApi';
import { TestLoginSheet } from './TestLoginSheet';

export function createTestLoginButton(network: Network): Services['SignInButton'] {
  return function TestLoginButton({ label, isBusy, onPress }): ReactElement {
    const [sheetProps, setSheetProps] = useState<ComponentProps<typeof TestLoginSheet>>();

    const requestCredential: RequestCredential = async (nonce) => {
      const logins = await listTestLogins(network);
      const subject = await new Promise<string | null>((onSelect) =>
        setSheetProps({ logins, onSelect }),
      );
      setSheetProps(undefined);
      return subject === null ? null : createTestCredential(network, subject, nonce);
    };

    return (
      <>
        <SignInPressable label={label} isBusy={isBusy} onPress={() => onPress(requestCredential)} />
        {sheetProps && <TestLoginSheet {...sheetProps} />}
      </>
    );
  };
}
