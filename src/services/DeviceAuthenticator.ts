/** `unavailable` means that the phone has neither a passcode nor biometrics. */
export type DeviceAuthenticationResult =
  'authenticated' | 'failed' | 'unavailable';

/** The phone's own biometric or passcode prompt. */
export interface DeviceAuthenticator {
  authenticateUser(promptTitle: string): Promise<DeviceAuthenticationResult>;
}
