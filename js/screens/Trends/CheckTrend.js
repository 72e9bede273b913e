import {memo} from 'react';
import {Panel} from '../../kit/Panel';
import {TrendPlot} from '../../kit/TrendPlot';
import {BodyText} from '../../kit/Typography';
import {WORDING} from './Wording';

function pointsOf(sessions, pointOf) {
  const points = [];
  for (const {takenAt, result} of sessions) {
    const point = pointOf(result);
    if (point) {
      points.push({time: Date.parse(takenAt), value: point.value, mark: point.mark});
    }
  }
  return points.reverse();
}

export const CheckTrend = memo(function TrendOfCheck({check, allSessions}) {
  const {type, title, trend} = check;
  const sessions = allSessions.filter((session) => session.type === type);
  if (sessions.length === 0) {
    return null;
  }
  return (
    <Panel title={title}>
      <TrendPlot
        testID={`trend-${type}`}
        label={WORDING.chart(title, sessions.length)}
        series={trend.series.map(({label, pointOf}) => ({label, points: pointsOf(sessions, pointOf)}))}
        domain={trend.domain}
        ticks={trend.ticks}
      />
      {trend.note && (
        <BodyText size="small" soft>
          {trend.note}
        </BodyText>
      )}
    </Panel>
  );
});
