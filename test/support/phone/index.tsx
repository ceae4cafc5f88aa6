/** Renders the whole app with the phone's platform services, connected to the real server. */
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createApp } from '../../../app/App';
import { createDevice } from '../../../app/src/platform';
import type { Device } from '../../../app/src/services/device';
import type { Site } from '../site';

export const { site, password }: { site: Site; password: string } = globalThis.host;

const LIST_HEIGHT = 600;
const ROW_HEIGHT = 64;

/** Creates a municipality in which Hana is the administrator and owns a room with Ken. */
export async function createFixtures() {
  const town = await site.addTown();
  const hana = await town.addStaff('Hana Tanaka', { department: 'Tax Division', role: 'admin' });
  const ken = await town.addStaff('Ken Sato', { department: 'Disaster Prevention' });
  return { town, hana, ken, room: await hana.createRoom([ken]) };
}

export async function renderApp(deviceOverrides: Partial<Device> = {}) {
  const App = createApp({ ...createDevice(), serverUrl: site.url, ...deviceOverrides });
  await render(<App />);
}

function emitLayout(element, height: number) {
  element.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/** Retries `query`. A virtualized list shows no rows until it and its rows have been measured. */
export function findWithListLayout<Element>(query: () => Element): Promise<Element> {
  return waitFor(() => {
    const scrollViews = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
    for (const scrollView of scrollViews) {
      emitLayout(scrollView, LIST_HEIGHT);
      for (const view of scrollView.queryAll(({ type }) => type === 'View'))
        emitLayout(view, ROW_HEIGHT);
    }
    const element = query();
    for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
      if (
        ancestor.props.pointerEvents === 'none' &&
        StyleSheet.flatten(ancestor.props.style)?.opacity === 0
      )
        throw new Error('The element is in a list that is still hidden');
    }
    return element;
  });
}

export function findByRole(role: string, name: string | RegExp) {
  return findWithListLayout(() => screen.getByRole(role, { name }));
}

export function findByText(text: string | RegExp) {
  return findWithListLayout(() => screen.getByText(text));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await findByRole(role, name));
}

export async function longPressText(text: string) {
  await fireEvent(await findByText(text), 'longPress', { nativeEvent: {} });
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(user: { email: string }) {
  await fillField('Email', user.email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Stores what an earlier sign-in leaves on the device, without the cost of a password hash. */
export async function storeSession({ id }: { id: string }) {
  const { refreshToken, request } = await site.newDevice(id);
  const { tokens, storage } = createDevice();
  await tokens.write(refreshToken);
  await storage.setItem('session/user', await (await request('/me')).text());
}

export async function renderSignedInApp(user: { id: string }, deviceOverrides?: Partial<Device>) {
  await storeSession(user);
  await renderApp(deviceOverrides);
  await findByRole('button', 'New room');
}

export function openRoom(name: string) {
  return pressControl(new RegExp(name), 'link');
}
