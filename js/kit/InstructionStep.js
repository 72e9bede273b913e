import {Page} from './Page';
import {PillButton} from './PillButton';
import {Row, SHARE_ROW} from './Row';
import {Heading} from './Typography';

/** `skip` is an optional `{label, onPress}`. */
export function StepButtons({action, onNext, ready = true, skip}) {
  return (
    <Row wrap>
      {skip && <PillButton testID="check-skip" kind="outlined" style={SHARE_ROW} {...skip} />}
      <PillButton testID="check-start" label={action} style={SHARE_ROW} disabled={!ready} onPress={onNext} />
    </Row>
  );
}

/** One step of a test's set-up. */
export function InstructionStep({title, titleTestID, children, ...buttons}) {
  return (
    <Page key={title} footer={<StepButtons {...buttons} />}>
      <Heading testID={titleTestID}>{title}</Heading>
      {children}
    </Page>
  );
}
