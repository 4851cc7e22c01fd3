import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { contentLoaders } from './content/contentLoaders';
import { deviceServices } from './services/deviceServices';

registerRootComponent(createApp(deviceServices, contentLoaders));
