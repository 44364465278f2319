import Config from 'react-native-config';

export interface AppConfig {
  apiUrl: string;
  /** The client ID of Sign in with Apple on Android. */
  appleServicesId: string;
}

function readVariable(name: string): string {
  const value = Config[name]?.trim();
  if (!value) throw new Error(`${name} was not set when the app was built; see .env.example`);
  return value;
}

export function readConfig(): AppConfig {
  return {
    apiUrl: readVariable('API_URL').replace(/\/+$/, ''),
    appleServicesId: readVariable('APPLE_SERVICES_ID'),
  };
}
