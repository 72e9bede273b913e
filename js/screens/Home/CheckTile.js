import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {dayText} from '../../kit/Dates';
import {GlowTile} from '../../kit/GlowTile';
import {BodyText} from '../../kit/Typography';
import {useLargeText} from '../../kit/useLargeText';
import {TONE} from '../../look/Palette';
import {hasAny, useSessions} from '../../state/History';
import {useVerdict} from '../shared/useVerdict';
import {WORDING} from './Wording';

function Tile({check, children, ...rest}) {
  const width = useLargeText() ? styles.whole : styles.half;
  return (
    <GlowTile testID={`home-open-${check.type}`} icon={check.icon} title={check.title} style={width} {...rest}>
      {children}
    </GlowTile>
  );
}

function TakenTile({check, session, onPress}) {
  const {tone, band} = useVerdict(session);
  return (
    <Tile check={check} tone={tone} onPress={onPress}>
      <View testID={`home-last-${check.type}`}>
        <BodyText size="small" bold>
          {check.summarize(session.result)}
        </BodyText>
        <BodyText size="small" color={TONE[tone].ink}>
          {band}
        </BodyText>
      </View>
      <BodyText size="small" soft>
        {dayText(session.takenAt)}
      </BodyText>
    </Tile>
  );
}

export const CheckTile = memo(function TileOfCheck({check, profileId, onOpen}) {
  const onPress = () => onOpen([check.type]);
  const {sessions, complete} = useSessions({profileId, types: [check.type], isEnough: hasAny});
  if (sessions.length > 0) {
    return <TakenTile check={check} session={sessions[0]} onPress={onPress} />;
  }
  return (
    <Tile check={check} onPress={onPress}>
      <BodyText size="small">{check.blurb}</BodyText>
      {complete && (
        <BodyText testID={`home-last-${check.type}`} size="small" soft>
          {WORDING.notTaken}
        </BodyText>
      )}
    </Tile>
  );
});

const styles = StyleSheet.create({
  half: {flexGrow: 1, flexBasis: '40%'},
  whole: {flexBasis: '100%'},
});
