import {AppRegistry} from 'react-native';
import app from './app.json';
import {AppShell} from './js/AppShell';
// Registers Android's background handler, which Metro's lazy imports would otherwise skip.
import './js/device/BreakAlerts';

AppRegistry.registerComponent(app.name, () => AppShell);
