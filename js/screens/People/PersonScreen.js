import {useState} from 'react';
import {DestructiveButton} from '../../kit/DestructiveButton';
import {Note} from '../../kit/Note';
import {Page} from '../../kit/Page';
import {PillButton} from '../../kit/PillButton';
import {deleteProfile} from '../../state/Erasure';
import {addProfile, editProfile} from '../../state/People';
import {currentAccess} from '../../state/Subscription';
import {ScreenFrame} from '../shared/ScreenFrame';
import {useLeaveGuard} from '../shared/useLeaveGuard';
import {ChosenFields, TypedFields, usePersonForm} from './PersonForm';
import {WORDING} from './Wording';

/** Edits `params.profile`, or with none adds a profile. */
export function PersonScreen({navigation, route}) {
  const profile = route.params?.profile;
  // As it was on opening, so that a lapse does not take the form away with what was typed.
  const [access] = useState(currentAccess);
  const form = usePersonForm(profile);
  const leaveQuestion = useLeaveGuard(form.edited, WORDING.leave);
  const full = !profile && !access.roomForProfile;
  const mayEdit = ({canUse, paid}) => (profile ? canUse(profile.id) : paid && !full);
  const editable = mayEdit(access);

  function save() {
    const fields = form.submit();
    // The screen is still there to be tapped while it slides away.
    if (!fields || !navigation.isFocused()) {
      return;
    }
    if (!mayEdit(currentAccess())) {
      navigation.navigate('paywall');
      return;
    }
    if (profile) {
      editProfile(profile, fields);
    } else {
      addProfile(fields);
    }
    navigation.popTo('profiles');
  }

  return (
    <ScreenFrame title={profile?.name ?? WORDING.newProfile} onBack={navigation.goBack}>
      <Page footer={editable && <PillButton testID="person-save" label={WORDING.save} onPress={save} />}>
        {editable ? (
          <>
            <TypedFields form={form} testID="person" />
            <ChosenFields form={form} testID="person" />
          </>
        ) : (
          <Note text={full ? WORDING.full : WORDING.readOnly} />
        )}
        {profile && (
          <DestructiveButton
            testID="person-delete"
            wording={WORDING.remove(profile.name)}
            onConfirm={() => deleteProfile(profile.id)}
          />
        )}
      </Page>
      {leaveQuestion}
    </ScreenFrame>
  );
}
