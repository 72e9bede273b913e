import {useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useTicker} from '../../kit/useTicker';
import {addSample, meanOpenness, scoreBlinks, stageAt, startCount} from './BlinkRules';

const isAway = () => AppState.currentState === 'background' || AppState.currentState === 'inactive';

/** Feeds camera samples to the pure counter, and re-renders only when something on show changes. */
export function useBlinkCount(seconds, onFinish) {
  const count = useRef(null);
  const [stage, setStage] = useState('ready');
  const [sight, setSight] = useState('starting');
  const [blinks, setBlinks] = useState(0);
  const [secondsLeft, setSecondsLeft] = useState(seconds);

  function onOpenness(sample) {
    const eyes = isAway() ? null : sample;
    setSight(meanOpenness(eyes) === null ? 'noFace' : 'face');
    if (count.current) {
      count.current = addSample(count.current, performance.now(), eyes);
      setBlinks(count.current.blinks);
    }
  }

  useTicker((at) => {
    const running = count.current;
    if (!running) {
      return;
    }
    const reached = stageAt(running, at);
    setSecondsLeft(Math.ceil((running.endsAt - at) / 1000));
    if (reached === 'counting') {
      return;
    }
    count.current = null;
    if (reached === 'done') {
      onFinish(scoreBlinks(running.blinks, seconds));
    } else {
      setStage(reached);
    }
  });

  function start() {
    count.current = startCount(performance.now(), seconds);
    setBlinks(0);
    setSecondsLeft(seconds);
    setStage('counting');
  }

  return {stage, sight, blinks, secondsLeft, start, onOpenness};
}
