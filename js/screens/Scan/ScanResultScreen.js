import {dayAndTimeText} from '../../kit/Dates';
import {ScreenFrame} from '../shared/ScreenFrame';
import {ScanCard} from './ScanCard';
import {WORDING} from './Wording';

export function ScanResultScreen({navigation, route}) {
  const {scan} = route.params;
  return (
    <ScreenFrame title={WORDING.title} subtitle={dayAndTimeText(scan.takenAt)} onBack={navigation.goBack}>
      <ScanCard scan={scan} onClose={navigation.goBack} />
    </ScreenFrame>
  );
}
