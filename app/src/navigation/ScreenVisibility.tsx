// The native navigators detach unfocused screens themselves.
export { Fragment as ScreenVisibility } from 'react';
