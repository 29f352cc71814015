import './intlPolyfills';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync as preventSplashAutoHide } from 'expo-splash-screen';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { readAppConfig } from './src/services/device/readAppConfig';

preventSplashAutoHide();

const config = readAppConfig(Constants.expoConfig, __DEV__);
const services = createDeviceServices(config);

const DeviceApp = () => <App config={config} services={services} />;

registerRootComponent(DeviceApp);
