// The entry of debug builds on a phone. MainApplication.kt and AppDelegate.swift name it.
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { createTestLoginButton } from './testLogin/createTestLoginButton';

const nativeServices = createNativeServices();
const services = { ...nativeServices, SignInButton: createTestLoginButton(nativeServices) };

registerRootComponent(() => <App services={services} />);
