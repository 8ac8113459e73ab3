import { registerApp } from './registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { getApiUrl } from './src/services/device/getApiUrl';

registerApp(createDeviceServices(getApiUrl()));
