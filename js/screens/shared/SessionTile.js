import {useNavigation} from '@react-navigation/native';
import {KINDS} from '../../checks/CheckCatalog';
import {dayAndTimeText} from '../../kit/Dates';
import {GlowTile} from '../../kit/GlowTile';
import {BodyText} from '../../kit/Typography';
import {usePendingIds} from '../../state/RelayCalls';
import {useVerdict} from './useVerdict';
import {WORDING} from './Wording';

/** A stored session in brief. It opens in full. */
export function SessionTile({session, ...rest}) {
  const navigation = useNavigation();
  const {icon, title, summarize, Scores} = KINDS[session.type];
  const verdict = useVerdict(session);
  const {tone, band} = usePendingIds().includes(session.id) ? {band: WORDING.waiting} : verdict;
  const when = dayAndTimeText(session.takenAt);
  const open = () =>
    Scores ? navigation.navigate('result', {sessions: [session]}) : navigation.navigate('scanResult', {scan: session});
  return (
    <GlowTile icon={icon} title={title} tone={tone} onPress={open} {...rest}>
      <BodyText size="small">{`${summarize(session.result)}. ${band}.`}</BodyText>
      <BodyText size="small" soft>
        {session.quick ? `${when}. ${WORDING.quick}` : when}
      </BodyText>
    </GlowTile>
  );
}
