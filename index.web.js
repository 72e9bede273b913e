import {AppRegistry} from 'react-native';
import app from './app.json';
import {AppShell} from './js/AppShell';
import './web/Fonts.web';

AppRegistry.registerComponent(app.name, () => AppShell);
AppRegistry.runApplication(app.name, {rootTag: document.getElementById('root')});
