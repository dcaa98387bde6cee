import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import { clickOnLift } from './clickOnLift';

clickOnLift();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Browsers offer service workers only over https and on localhost.
navigator.serviceWorker?.register('/sw.js').catch(console.warn);
