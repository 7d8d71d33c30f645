import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {colors} from '../../app/styles/tokens';

document.body.style.background = colors.rule;
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
