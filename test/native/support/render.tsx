import { cpSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { TabScreen } from '@/navigation/TabScreen';
import { App } from '../../../App';
import { createTestServices } from '../../stand-ins';
import { tempFolder } from '../../support/temp-folder';

const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };
const LENS = { zoomSteps: [0.5, 1, 2], maxZoom: 8, hasTorch: true };

const Viewfinder = ({ onReady }) => {
  useEffect(() => onReady(LENS), [onReady]);
  return null;
};

/** The mounted native views that match `predicate`, including those hidden from accessibility. */
export const findHostElements = predicate =>
  screen.UNSAFE_root.findAll(element => typeof element.type === 'string' && predicate(element));

const measuredElements = new WeakSet();

/** Jest has no layout engine, so every view with `onLayout` is told once that it fills the window. */
const emitLayoutEvents = () => {
  const { width, height } = Dimensions.get('window');
  const event = { persist: () => {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } };
  for (const element of findHostElements(({ props }) => props.onLayout)) {
    if (measuredElements.has(element)) continue;
    measuredElements.add(element);
    act(() => void element.props.onLayout(event));
  }
};

/** Retries `query` until it returns, and emits layout events for the views that mount meanwhile. */
export const waitForElement = <Result,>(query: () => Result) =>
  waitFor(() => {
    emitLayoutEvents();
    return query();
  }, WAIT_OPTIONS);

/** Presses the last enabled button named `name`, which is the one in the topmost overlay. */
export const pressButton = async (name: string | RegExp) => {
  const buttons = await waitForElement(() =>
    screen.getAllByRole('button', { name, disabled: false })
  );
  fireEvent.press(buttons.at(-1));
};

/** Copies the parent of `root`, which also holds the install's settings and backups. */
const copyInstall = (root: string) => {
  const directory = tempFolder();
  cpSync(dirname(root), directory, { recursive: true });
  return join(directory, basename(root));
};

/** Renders the app on a copy of the install at `root`, or on a fresh install. */
export const renderApp = ({ root = undefined, windowSize = PHONE } = {}) => {
  const metrics = { ...windowSize, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  const services = createTestServices({ root: root && copyInstall(root) });
  render(<App services={{ ...services, camera: { ...services.camera, Viewfinder } }} />);

  const [safeAreaProvider] = findHostElements(({ props }) => props.onInsetsChange);
  fireEvent(safeAreaProvider, 'insetsChange', {
    nativeEvent: { insets: INSETS, frame: { x: 0, y: 0, ...windowSize } },
  });
};

export const openRoute = async (name: string, params?: object) => {
  const tabScreen = await waitForElement(() => screen.UNSAFE_getByType(TabScreen));
  act(() => tabScreen.props.navigation.navigate(name, params));
};
