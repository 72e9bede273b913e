import {useState} from 'react';
import {EYE_NAME} from '../../checks/EyeNames';
import {Note} from '../../kit/Note';
import {Page} from '../../kit/Page';
import {PillButton} from '../../kit/PillButton';
import {Heading} from '../../kit/Typography';
import {discardDraft, framePathOf, sendDraft, useScanDraft} from '../../state/Scans';
import {ScreenFrame} from '../shared/ScreenFrame';
import {useSendPermit} from '../shared/useSendPermit';
import {relayFailureText} from '../shared/Wording';
import {PhotoCapture} from './PhotoCapture';
import {ScanCard} from './ScanCard';
import {StoredPhoto} from './StoredPhoto';
import {WORDING} from './Wording';

function DraftReview({draft, offline, onSend}) {
  const {permit, question} = useSendPermit('agreedToScan', WORDING.whatLeaves);
  return (
    <Page testID="scan-draft">
      <Heading>{WORDING.draft(EYE_NAME[draft.result.eye])}</Heading>
      <StoredPhoto path={framePathOf(draft)} />
      {offline && (
        <Note
          testID="scan-offline"
          role="alert"
          tone="caution"
          text={`${relayFailureText('offline', {})} ${WORDING.draftKept}`}
        />
      )}
      <PillButton testID="scan-send" label={WORDING.send} onPress={() => permit(onSend)} />
      <PillButton testID="scan-discard" kind="outlined" label={WORDING.discard} onPress={() => discardDraft(draft)} />
      {question}
    </Page>
  );
}

export function ScanScreen({navigation, route}) {
  const {profile} = route.params;
  const {loaded, value: draft} = useScanDraft(profile.id);
  const [sent, setSent] = useState(null);
  const [offlineId, setOfflineId] = useState(null);

  async function send() {
    setSent(draft);
    if ((await sendDraft(draft)) === 'offline') {
      setOfflineId(draft.id);
      setSent(null);
    }
  }

  const unsent = draft ? (
    <DraftReview draft={draft} offline={offlineId === draft.id} onSend={send} />
  ) : (
    loaded && <PhotoCapture profileId={profile.id} />
  );
  return (
    <ScreenFrame title={WORDING.title} subtitle={profile.name} onBack={navigation.goBack}>
      {sent ? <ScanCard scan={sent} onClose={navigation.goBack} /> : unsent}
    </ScreenFrame>
  );
}
