import { version as appVersion } from '@showlane/app/package.json';
import { App } from '@showlane/app/src/App';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createBrowserServices } from './services/createBrowserServices';

// End-to-end tests set SHOWLANE_API_URL, so that one export serves every test server.
const config = {
  apiUrl: globalThis.SHOWLANE_API_URL ?? process.env.EXPO_PUBLIC_API_URL,
  appVersion,
};
const services = createBrowserServices(config);

// As on a device, screens that are not in front leave the layout.
enableScreens();

const PreviewApp = () => <App config={config} services={services} />;

registerRootComponent(PreviewApp);
