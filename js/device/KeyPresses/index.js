// Phones are driven by touch; the browser twin adds the keyboard.
export function useKeyPresses() {}
