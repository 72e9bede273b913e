import {CardMatcher} from './CardMatcher';

export function RecalibrateScreen({navigation}) {
  return <CardMatcher onBack={navigation.goBack} onSaved={navigation.goBack} />;
}
