import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Question} from '../../kit/Question';
import {changeSettings, useSetting} from '../../state/Preferences';
import {currentAccess} from '../../state/Subscription';
import {WORDING} from './Wording';

/**
 * The way to the relay. `permit(send)` runs `send` for a subscriber, the first time only after they have read
 * `whatLeaves` and agreed; `setting` remembers that. Render `question`.
 */
export function useSendPermit(setting, whatLeaves) {
  const navigation = useNavigation();
  const agreed = useSetting(setting);
  const [waiting, setWaiting] = useState(null);

  function permit(send) {
    if (!currentAccess().paid) {
      navigation.navigate('paywall');
    } else if (agreed) {
      send();
    } else {
      setWaiting({send});
    }
  }

  function agree() {
    changeSettings({[setting]: true});
    setWaiting(null);
    waiting.send();
  }

  const question = waiting && (
    <Question wording={{...WORDING.consent, text: whatLeaves}} onYes={agree} onNo={() => setWaiting(null)} />
  );
  return {permit, question};
}
