import {useEffect, useState} from 'react';
import {Note} from '../../kit/Note';
import {Page} from '../../kit/Page';
import {Panel} from '../../kit/Panel';
import {PillButton} from '../../kit/PillButton';
import {Pointers} from '../../kit/Pointers';
import {BodyText} from '../../kit/Typography';
import {billing, purchasePlan, restorePurchases} from '../../state/Subscription';
import {ScreenFrame} from '../shared/ScreenFrame';
import {WORDING} from './Wording';

/** Once subscribed, it goes on to `params.destination`, a route and its params, or else back. */
export function PaywallScreen({navigation, route}) {
  const destination = route.params?.destination;
  const [plans, setPlans] = useState([]);
  const [outcome, setOutcome] = useState(null);
  const busy = outcome === 'working';

  useEffect(() => {
    billing.getPlans().then(setPlans);
  }, []);

  async function attempt(action) {
    setOutcome('working');
    try {
      if (!(await action()).isPro) {
        setOutcome('nothing');
      } else if (destination) {
        navigation.replace(...destination);
      } else {
        navigation.goBack();
      }
    } catch (error) {
      setOutcome(error.code === 'cancelled' ? 'cancelled' : 'failed');
    }
  }

  return (
    <ScreenFrame title={WORDING.title} onBack={navigation.goBack}>
      <Page testID="paywall">
        <Panel>
          <Pointers items={WORDING.features} />
        </Panel>
        <BodyText>{WORDING.noMoney}</BodyText>
        {outcome && !busy && (
          <Note testID="paywall-outcome" role="alert" tone="caution" text={WORDING.outcomes[outcome]} />
        )}
        {plans.map((plan) => (
          <PillButton
            key={plan.id}
            testID={`paywall-${plan.id}`}
            label={WORDING.plan(plan)}
            disabled={busy}
            onPress={() => attempt(() => purchasePlan(plan.id))}
          />
        ))}
        <PillButton
          testID="paywall-restore"
          kind="outlined"
          label={WORDING.restore}
          disabled={busy}
          onPress={() => attempt(restorePurchases)}
        />
      </Page>
    </ScreenFrame>
  );
}
