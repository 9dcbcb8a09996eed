import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createServices } from './src/services/createServices';

const services = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App services={services} />);
