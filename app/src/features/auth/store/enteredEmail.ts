import { createStore } from 'zustand';

/** Passes the address typed on Sign-in to the reset form. A route parameter would put it in the URL. */
export const enteredEmailStore = createStore(() => ({ email: '' }));
