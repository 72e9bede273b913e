import {KINDS} from '../../checks/CheckCatalog';
import {dayText} from '../../kit/Dates';
import {DestructiveButton} from '../../kit/DestructiveButton';
import {Disclosure} from '../../kit/Disclosure';
import {Page} from '../../kit/Page';
import {PillButton} from '../../kit/PillButton';
import {Row, SHARE_ROW} from '../../kit/Row';
import {Heading} from '../../kit/Typography';
import {deleteSession} from '../../state/History';
import {useProfile} from '../../state/People';
import {DisclaimerText} from '../shared/DisclaimerText';
import {Explanation, VerdictNote} from '../shared/Findings';
import {ScreenFrame} from '../shared/ScreenFrame';
import {useVerdict} from '../shared/useVerdict';
import {WORDING as SHARED} from '../shared/Wording';
import {WORDING} from './Wording';

function SessionFindings({session, brief}) {
  const {title, limits, Scores, Detail} = KINDS[session.type];
  const verdict = useVerdict(session);
  const rest = (
    <>
      <Explanation verdict={verdict} limits={limits} />
      {Detail && <Detail result={session.result} />}
    </>
  );
  return (
    <>
      {brief && <Heading>{title}</Heading>}
      <Scores result={session.result} />
      <VerdictNote verdict={verdict} />
      {brief ? <Disclosure label={WORDING.more}>{rest}</Disclosure> : rest}
    </>
  );
}

/** Shows `params.sessions`, which are already stored: `fresh` ones have just been taken, and can be discarded. */
export function ResultScreen({navigation, route}) {
  const {sessions, fresh} = route.params;
  const [{profileId, type, quick, takenAt}] = sessions;
  const profile = useProfile(profileId);

  async function remove() {
    await Promise.all(sessions.map(deleteSession));
    navigation.goBack();
  }

  const choices = (
    <Row wrap>
      <PillButton testID="result-discard" kind="outlined" label={WORDING.discard} style={SHARE_ROW} onPress={remove} />
      <PillButton
        testID="result-save"
        label={WORDING.save}
        style={SHARE_ROW}
        onPress={() => navigation.popTo('home')}
      />
    </Row>
  );
  return (
    <ScreenFrame
      title={quick ? SHARED.quick : KINDS[type].title}
      subtitle={fresh ? profile.name : `${profile.name}, ${dayText(takenAt)}`}
      onBack={navigation.goBack}
    >
      <Page footer={fresh && choices}>
        {sessions.map((session) => (
          <SessionFindings key={session.id} session={session} brief={quick} />
        ))}
        <DisclaimerText />
        {!fresh && <DestructiveButton testID="result-delete" wording={WORDING.remove} onConfirm={remove} />}
      </Page>
    </ScreenFrame>
  );
}
