import { registerRootComponent } from 'expo';

import App from '../App';
import { createPreviewServices } from './services/createPreviewServices';
import { installPreviewStyles } from './services/installPreviewStyles';

installPreviewStyles();
const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
