import {useState} from 'react';
import {PillButton} from './PillButton';

export function Disclosure({label, testID, children}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PillButton
        testID={testID}
        kind="outlined"
        label={label}
        icon={open ? 'chevron-up' : 'chevron-down'}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </>
  );
}
