import {useCallback, useRef, useState} from 'react';
import {KINDS} from '../../checks/CheckCatalog';
import {useDisplay} from '../../device/Display';
import {useSideways} from '../../kit/useSideways';
import {useCalibration} from '../../state/Calibration';
import {calibrationFault, rulerOf} from '../../state/CalibrationRules';
import {newSession, saveSession} from '../../state/History';
import {currentTraits} from '../../state/People';
import {CardMatcher} from '../Calibration/CardMatcher';
import {SafeFrame, TitleBar} from '../shared/ScreenFrame';
import {useLeaveGuard} from '../shared/useLeaveGuard';
import {WORDING as SHARED} from '../shared/Wording';
import {WORDING} from './Wording';

function personOf(profile) {
  return {isChild: currentTraits(profile).includes('child'), wearsCorrection: profile.correction !== 'none'};
}

/** Runs the tests of `params.types` in turn for `params.profile`, storing each result as it ends. */
export function CheckScreen({navigation, route}) {
  const {types, profile, quick = false} = route.params;
  const display = useDisplay();
  const sideways = useSideways();
  const calibration = useCalibration();
  const [place, setPlace] = useState(0);
  const [begun, setBegun] = useState(false);
  const finished = useRef({places: 0, sessions: []});
  const leaveQuestion = useLeaveGuard(begun, WORDING.leave(finished.current.sessions.length > 0));
  const begin = useCallback(() => setBegun(true), []);
  const {type, title, Run} = KINDS[types[place]];

  async function endPart(result) {
    // A second tap can arrive before this part has left the screen.
    if (finished.current.places > place) {
      return;
    }
    const {sessions} = finished.current;
    finished.current.places = place + 1;
    if (result) {
      sessions.push(newSession({profileId: profile.id, type, quick, result}));
      // A result that has been seen must outlast the app being killed.
      await saveSession(sessions.at(-1));
    }
    if (place + 1 < types.length) {
      setPlace(place + 1);
    } else if (sessions.length > 0) {
      navigation.replace('result', {sessions, fresh: true});
    } else {
      navigation.popTo('home');
    }
  }

  const fault = calibrationFault(calibration, display);
  return (
    <>
      {fault ? (
        <CardMatcher reason={fault} onBack={navigation.goBack} />
      ) : (
        <SafeFrame>
          <TitleBar
            title={quick ? WORDING.part(title, place + 1, types.length) : title}
            subtitle={sideways ? `${profile.name}. ${SHARED.turnUpright}` : profile.name}
            backIcon="close"
            backLabel={WORDING.stop}
            onBack={navigation.goBack}
          />
          <Run
            // Answers given at one scale must not be mixed with those at another.
            key={calibration.pxPerMm}
            person={personOf(profile)}
            ruler={{...rulerOf(calibration.pxPerMm, display), unmatched: Boolean(calibration.unadjusted)}}
            quick={quick}
            onBegin={begin}
            onFinish={endPart}
            onSkip={() => endPart(null)}
          />
        </SafeFrame>
      )}
      {leaveQuestion}
    </>
  );
}
