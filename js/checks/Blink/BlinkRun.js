import {useEffect, useState} from 'react';
import {requestCameraAccess} from '../../device/FaceCamera';
import {Page} from '../../kit/Page';
import {BodyText, Heading} from '../../kit/Typography';
import {FULL_SECONDS, QUICK_SECONDS} from './BlinkRules';
import {BlinkWatch} from './BlinkWatch';
import {CameraRefusal} from './CameraRefusal';
import {PRIVACY, WORDING} from './Wording';

export function BlinkRun({quick, onBegin, onFinish, onSkip}) {
  const [access, setAccess] = useState('asking');
  const skip = quick && {label: WORDING.skip, onPress: onSkip};

  useEffect(() => {
    if (access === 'asking') {
      requestCameraAccess().then(setAccess);
    }
  }, [access]);

  if (access === 'asking') {
    return (
      <Page>
        <Heading>{WORDING.permission}</Heading>
        <BodyText>{PRIVACY}</BodyText>
      </Page>
    );
  }
  if (access !== 'granted') {
    return <CameraRefusal reason={access} skip={skip} onRetry={() => setAccess('asking')} />;
  }
  return (
    <BlinkWatch
      seconds={quick ? QUICK_SECONDS : FULL_SECONDS}
      skip={skip}
      onBegin={onBegin}
      onFinish={onFinish}
      onFailure={() => setAccess('unavailable')}
    />
  );
}
